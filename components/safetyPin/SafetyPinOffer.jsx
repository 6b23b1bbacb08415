import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../Button.jsx';
import { NewPinEntry } from './SafetyPinEntry.jsx';
import { SPACE } from '../../constants/theme.js';
import { saveSafetyPin } from '../../services/safetyPin.js';
import { selectProfile } from '../../services/session.js';
import { showToast } from '../../services/toast.js';
import Sheet from '../overlays/Sheet.jsx';
import Notice from '../states/Notice.jsx';

export const WHY_A_PIN = 'Without one, whoever gets your SIM can sign in and open your home.';

export const saveFirstPin = (pin) => saveSafetyPin(pin).then(() => showToast('Safety PIN saved'));

/** Shows nothing once the account has a safety PIN. With `onDecline`, it also offers "Not now". */
export default function SafetyPinOffer({ title, onDecline }) {
    const profile = useSelector(selectProfile);
    const [open, setOpen] = useState(false);
    if (!profile || profile.hasSafetyPin) return null;
    return (
        <Notice tone="accent" icon="shield-key-outline" title={title} text={WHY_A_PIN}>
            <View style={styles.buttons}>
                <Button
                    kind="plain"
                    size="small"
                    title="Set safety PIN"
                    onPress={() => setOpen(true)}
                    style={styles.main}
                />
                {onDecline && <Button kind="quiet" size="small" title="Not now" onPress={onDecline} />}
            </View>
            <Sheet open={open} title="Set safety PIN" onClose={() => setOpen(false)}>
                <NewPinEntry save={saveFirstPin} />
            </Sheet>
        </Notice>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.sm },
    main: { flexGrow: 1 },
});
