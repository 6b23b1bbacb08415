import { useState } from 'react';

import ContactsNotified from '../ContactsNotified.jsx';
import { ENDING_WORDS } from './EndSosPrompt.jsx';
import SosFooter from './SosFooter.jsx';
import SosHeadline from './SosHeadline.jsx';
import PinGate from '../../../../components/safetyPin/PinGate.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import { lastFixOf } from '../../../../functions/shared/sos.js';
import { callSos } from '../../../../services/sosServer.js';
import { showToast } from '../../../../services/toast.js';
import { useSosRecord } from '../../hooks/useSosRecord.js';
import RecordStatus from '../RecordStatus.jsx';
import SosMap from '../SosMap.jsx';

/** An SOS from a phone that is lost, stolen or flat, as the owner's replacement phone shows it. */
export default function SosElsewhere({ id }) {
    const { session, trail } = useSosRecord(id);
    const [ending, setEnding] = useState(false);

    async function end(pin) {
        await callSos('sos.end', { id, pin });
        showToast('SOS ended', 'neutral');
    }

    return (
        <Screen title="Emergency" footer={<SosFooter title="End SOS" onPress={() => setEnding(true)} />}>
            <SosHeadline
                startedAt={session?.startedAt}
                summary="From another phone. This one is not sharing its location."
            />
            <RecordStatus what="this SOS" loaded={Boolean(session)} />
            {session && (
                <>
                    <SosMap live fix={lastFixOf(session)} trail={trail} />
                    <ContactsNotified contacts={session.contacts} />
                </>
            )}
            <PinGate
                open={ending}
                title="End this SOS?"
                text={ENDING_WORDS}
                confirm="End SOS"
                onConfirm={end}
                onClose={() => setEnding(false)}
            />
        </Screen>
    );
}
