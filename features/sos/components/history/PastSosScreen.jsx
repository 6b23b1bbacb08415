import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import SosRemoval from './SosRemoval.jsx';
import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import Row from '../../../../components/rows/Row.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import Section from '../../../../components/Section.jsx';
import EmptyState from '../../../../components/states/EmptyState.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Status from '../../../../components/states/Status.jsx';
import Text from '../../../../components/Text.jsx';
import { lastFixOf } from '../../../../functions/shared/sos.js';
import { formatLagos } from '../../../../functions/shared/time.js';
import { useWrite } from '../../../../hooks/useWrite.js';
import { useEvidence, useSosRecord } from '../../hooks/useSosRecord.js';
import { discardCopies, shareTrail } from '../../services/evidenceFiles.js';
import { DELETIONS, outcomeWords } from '../../utils/words.js';
import ContactsNotified from '../ContactsNotified.jsx';
import EvidenceSheet, { evidenceTitle } from '../evidence/EvidenceSheet.jsx';
import RecordStatus from '../RecordStatus.jsx';
import SosMap from '../SosMap.jsx';

function PastSosSummary({ session, trail, evidence }) {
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

function EvidenceRow({ item, onPress }) {
    return (
        <Card flush>
            <Row
                icon={item.type === 'photo' ? 'image-outline' : 'play'}
                title={evidenceTitle(item)}
                detail={item.type === 'audio' && `${item.durationSec} s`}
                onPress={onPress}
            >
                {item.onPhone && <Status tone="caution" words="On this phone only" />}
            </Row>
        </Card>
    );
}

export default function PastSosScreen() {
    const { id } = useLocalSearchParams();
    const { session, trail } = useSosRecord(id);
    const evidence = useEvidence(id);
    const [shownId, setShownId] = useState(null);
    useEffect(() => () => void discardCopies(), []);

    const isKept = Boolean(session) && !session.deletion;
    const list = {
        data: session?.deletion ? [] : evidence,
        ListFooterComponent: isKept && session.deleteAt ? <SosRemoval session={session} evidence={evidence} /> : null,
        renderItem: ({ item }) => <EvidenceRow item={item} onPress={() => setShownId(item.id)} />,
    };

    return (
        <Screen
            title={session ? formatLagos(session.startedAt, 'd MMM, HH:mm') : 'Past SOS'}
            subtitle={session && outcomeWords(session)}
            list={list}
        >
            <RecordStatus what="this SOS" loaded={session !== undefined} />
            {isKept && <PastSosSummary session={session} trail={trail} evidence={evidence} />}
            {session?.deletion && <EmptyState icon="trash-can-outline" {...DELETIONS[session.deletion]} />}
            {session === null && (
                <EmptyState
                    icon="history"
                    tone="neutral"
                    title="This SOS is gone"
                    text="It was deleted, or its 30 days are up."
                />
            )}
            <EvidenceSheet evidence={evidence} shownId={shownId} onShow={setShownId} />
        </Screen>
    );
}
