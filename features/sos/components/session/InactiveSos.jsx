import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import SosFooter from './SosFooter.jsx';
import UnsentNotice from './UnsentNotice.jsx';
import Button from '../../../../components/Button.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import EmptyState from '../../../../components/states/EmptyState.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import { SPACE } from '../../../../constants/theme.js';
import { HOUR_MS } from '../../../../functions/shared/time.js';
import { useLiveDocument } from '../../../../hooks/useLiveData.js';
import { useNow } from '../../../../hooks/useNow.js';
import { fromPhoneTime } from '../../../../services/clock.js';
import { goBack } from '../../../../services/navigation.js';
import { selectNeedsPin } from '../../../../services/session.js';
import { isTextFailing } from '../../../../utils/textStatus.js';
import { useSosPath } from '../../hooks/useSosRecord.js';
import { endSeen, selectLastEnded, selectRefusedForNoContacts, selectUnsentEnd } from '../../slice.js';
import { hasFailedText, lasted } from '../../utils/words.js';
import ContactsNotified from '../ContactsNotified.jsx';

const NONE = {
    icon: 'access-point-off',
    tone: 'neutral',
    title: 'No SOS is on',
    text: 'Maigadi is not using your location.',
};

const CANCELS = {
    unconfirmed: {
        icon: 'timer-sand',
        tone: 'caution',
        title: 'Still cancelling',
        text: 'The phone was put away during the countdown, so only Maigadi’s server can stop the texts. It has not answered yet.',
    },
    inTime: { icon: 'close', tone: 'neutral', title: 'SOS cancelled', text: 'Nobody was texted.' },
    tooLate: {
        icon: 'message-alert-outline',
        tone: 'caution',
        title: 'Cancel arrived too late',
        text: 'Your SOS had already gone out, and it has now ended. Let your contacts know that it was a mistake.',
    },
};

const TEXTS_FAILED = { title: 'Some texts failed', text: 'Tell your contacts yourself that the SOS has ended.' };

const Ended = ({ text, children }) => (
    <EmptyState icon="stop-circle-outline" title="SOS ended" text={text}>
        {children}
    </EmptyState>
);

const stoppedWords = (span) => `Location sharing stopped${span ? ` after ${lasted(span)}` : ''}.`;

function textingWords(states) {
    if (states.every((state) => state === 'sent')) return ' Your contacts have been texted.';
    return states.every((state) => ['sent', 'sending'].includes(state)) ? ' Your contacts are being texted.' : '';
}

/** An end that the server has heard. Its record says how the texts about the end are going. `own` is this phone's note. */
function RecordedEnd({ id, own }) {
    const record = useLiveDocument(useSosPath(id));
    const closed = record?.endedAt ? record : null;
    const contacts =
        closed?.contacts.map((contact) => ({ ...contact, state: contact.endState ?? contact.state })) ?? [];
    const unreached = contacts.filter(({ state }) => isTextFailing(state));
    const outcome = closed
        ? `${textingWords(contacts.map(({ state }) => state))} The link stops working in 24 hours.`
        : '';
    return (
        <>
            {unreached.length > 0 && <Notice {...TEXTS_FAILED} />}
            <ContactsNotified title="Not told yet" contacts={unreached} />
            <Ended text={stoppedWords(own ?? closed) + outcome}>
                <Button
                    kind="quiet"
                    title="See trail and evidence"
                    onPress={() => router.replace(`/sos-history/${id}`)}
                />
            </Ended>
        </>
    );
}

function OwnEnd({ ended, isUnsent }) {
    const dispatch = useDispatch();
    const needsPin = useSelector(selectNeedsPin);
    const { id, cancel } = ended;
    useEffect(() => void (cancel === 'tooLate' && dispatch(endSeen())), [dispatch, id, cancel]);

    if (cancel) return <EmptyState {...CANCELS[cancel]} />;
    if (!isUnsent && !needsPin) return <RecordedEnd id={id} own={ended} />;
    // A phone that has not given the safety PIN may not read the record, so it knows only the server's last answer.
    return (
        <>
            {!isUnsent && hasFailedText(ended) && <Notice {...TEXTS_FAILED} />}
            <Ended text={stoppedWords(ended)} />
        </>
    );
}

function Situation({ endedElsewhereId, unsentEnd }) {
    const hasNoContacts = useSelector(selectRefusedForNoContacts);
    const ended = useSelector(selectLastEnded);
    const now = useNow();

    if (hasNoContacts) {
        const text = 'Nothing was sent, as there is nobody to tell. If you are in danger, call 112 now.';
        return (
            <EmptyState icon="account-alert-outline" tone="caution" title="SOS needs a trusted contact" text={text}>
                <Button icon="plus" title="Add a contact" onPress={() => router.dismissTo('/contacts')} />
            </EmptyState>
        );
    }
    if (endedElsewhereId) return <RecordedEnd id={endedElsewhereId} />;
    if (!ended) return <EmptyState {...NONE} />;

    const isUnsent = unsentEnd?.id === ended.id;
    const isRecent = isUnsent || ended.cancel === 'tooLate' || now - fromPhoneTime(ended.endedAt) <= HOUR_MS;
    return isRecent ? <OwnEnd ended={ended} isUnsent={isUnsent} /> : <EmptyState {...NONE} />;
}

/** The SOS screen while none is on: one has just ended, there is no contact to tell, or a link opened the screen. */
export default function InactiveSos({ endedElsewhereId }) {
    const unsentEnd = useSelector(selectUnsentEnd);
    return (
        <Screen title="Emergency" footer={<SosFooter title="Done" onPress={goBack} />}>
            <View style={styles.middle}>
                {unsentEnd && <UnsentNotice session={unsentEnd} />}
                <Situation endedElsewhereId={endedElsewhereId} unsentEnd={unsentEnd} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md } });
