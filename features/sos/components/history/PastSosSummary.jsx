import { useMemo } from 'react';

import Button from '../../../../components/Button.jsx';
import Section from '../../../../components/Section.jsx';
import EmptyState from '../../../../components/states/EmptyState.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Text from '../../../../components/Text.jsx';
import { lastFixOf } from '../../../../functions/shared/sos.js';
import { formatLagos } from '../../../../functions/shared/time.js';
import { useWrite } from '../../../../hooks/useWrite.js';
import { shareTrail } from '../../services/evidenceFiles.js';
import ContactsNotified from '../ContactsNotified.jsx';
import SosMap from '../SosMap.jsx';

export default function PastSosSummary({ session, trail, evidence }) {
    const fix = useMemo(() => lastFixOf(session), [session]);
    const sharing = useWrite(() => shareTrail(session, trail), undefined, { local: true });
    if (session.status === 'cancelled') {
        const text = 'No text or location was sent.';
        return <EmptyState icon="close" tone="neutral" title="Cancelled in the countdown" text={text} />;
    }

    // The oldest evidence goes before the rest does.
    const deleteAt = evidence.reduce((first, item) => Math.min(first, item.deleteAt), session.deleteAt ?? Infinity);
    return (
        <>
            <SosMap fix={fix} trail={trail} />
            {trail.length > 0 && (
                <Button
                    kind="plain"
                    size="small"
                    icon="share-variant-outline"
                    title="Share trail"
                    onPress={sharing.run}
                />
            )}
            {deleteAt < Infinity && (
                <Notice
                    tone="neutral"
                    icon="calendar-clock-outline"
                    title={`Will be deleted on ${formatLagos(deleteAt, 'd MMM y')}`}
                    text="Share what you need to keep."
                />
            )}
            <ContactsNotified contacts={session.contacts} />
            <Section title="Evidence">
                {evidence.length === 0 && <Text ink="inkSoft">No photos or audio.</Text>}
            </Section>
        </>
    );
}
