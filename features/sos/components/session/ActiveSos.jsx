import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import ContactsNotified from '../ContactsNotified.jsx';
import EndSosPrompt from './EndSosPrompt.jsx';
import LocationWarning from './LocationWarning.jsx';
import SosFooter from './SosFooter.jsx';
import SosHeadline from './SosHeadline.jsx';
import SosMap from '../SosMap.jsx';
import UnsentNotice from './UnsentNotice.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import { goBack } from '../../../../services/navigation.js';
import { selectRecipients, sosEnded } from '../../slice.js';
import { whoKnows } from '../../utils/words.js';
import CaptureToggles from '../evidence/CaptureToggles.jsx';
import CaptureWarning from '../evidence/CaptureWarning.jsx';

export default function ActiveSos({ session }) {
    const dispatch = useDispatch();
    const contacts = useSelector(selectRecipients).map((contact) => ({ ...contact, state: session.texts[contact.id] }));
    const [ending, setEnding] = useState(false);
    const end = (seal) => dispatch(sosEnded({ at: Date.now(), seal }));

    return (
        <Screen footer={<SosFooter title="End SOS" onPress={() => setEnding(true)} />}>
            <SosHeadline startedAt={session.startedAt} summary={whoKnows(session)} onHide={goBack} />
            <UnsentNotice session={session} />
            <LocationWarning />
            <CaptureWarning session={session} />
            <SosMap live fix={session.lastFix} trail={session.trail} />
            <ContactsNotified contacts={contacts} unsent={session.unsent} />
            <CaptureToggles session={session} />
            {ending && <EndSosPrompt sessionId={session.id} onEnd={end} onClose={() => setEnding(false)} />}
        </Screen>
    );
}
