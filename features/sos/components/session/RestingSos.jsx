import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import SosFooter from './SosFooter.jsx';
import UnsentNotice from './UnsentNotice.jsx';
import Button from '../../../../components/Button.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import EmptyState from '../../../../components/states/EmptyState.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import { HOUR_MS } from '../../../../functions/shared/time.js';
import { useNow } from '../../../../hooks/useNow.js';
import { goBack } from '../../../../services/navigation.js';
import { selectNeedsPin } from '../../../../services/session.js';
import { selectLastEnded, selectToldNobody, selectUntoldEnd } from '../../slice.js';
import { hasFailedText, lasted } from '../../utils/words.js';

function Situation({ untold }) {
    const hasNobody = useSelector(selectToldNobody);
    const needsPin = useSelector(selectNeedsPin);
    const ended = useSelector(selectLastEnded);
    const now = useNow();

    if (hasNobody) {
        const text = 'Nothing was sent, as there is nobody to tell. If you are in danger, call 112 now.';
        return (
            <EmptyState icon="account-alert-outline" tone="caution" title="SOS needs a trusted contact" text={text}>
                <Button icon="plus" title="Add a contact" onPress={() => router.dismissTo('/contacts')} />
            </EmptyState>
        );
    }
    if (!ended || (now - ended.endedAt > HOUR_MS && untold?.id !== ended.id)) {
        const text = 'Maigadi is not using your location.';
        return <EmptyState icon="access-point-off" tone="neutral" title="No SOS is on" text={text} />;
    }

    const failed = !untold && hasFailedText(ended);
    const texting = failed ? '' : ' Your contacts are being texted.';
    const told = untold ? '' : `${texting} The link stops working in 24 hours.`;
    return (
        <>
            <EmptyState
                icon="stop-circle-outline"
                title="SOS ended"
                text={`Location sharing stopped after ${lasted(ended)}.${told}`}
            >
                {!untold && !needsPin && (
                    <Button
                        kind="quiet"
                        title="See trail and evidence"
                        onPress={() => router.replace(`/sos-history/${ended.id}`)}
                    />
                )}
            </EmptyState>
            {failed && <Notice title="Some texts failed" text="Tell your contacts yourself." />}
        </>
    );
}

/** The SOS screen while none is on: just ended, blocked for want of a contact, or opened by a link. */
export default function RestingSos() {
    const untold = useSelector(selectUntoldEnd);
    return (
        <Screen title="Emergency" footer={<SosFooter title="Done" onPress={goBack} />}>
            <View style={styles.middle}>
                <Situation untold={untold} />
                {untold && <UnsentNotice session={untold} />}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
