import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import ButtonPairs, { HALF_WIDTH } from './ButtonPairs.jsx';
import SharePosition from './SharePosition.jsx';
import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import { NewPinEntry } from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { useMay } from '../../../hooks/useMay.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { saveSafetyPin } from '../../../services/safetyPin.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';
import { PinProtectedButton } from '../../incidents/components/VehicleAlarm.jsx';
import { armingStatus } from '../utils/armingWords.js';

function ArmButton({ device }) {
    const hasPin = useSelector((state) => selectProfile(state)?.hasSafetyPin);
    const [choosingPin, setChoosingPin] = useState(false);
    const arm = () => callOwner('vehicles.arm', { deviceId: device.id });
    const arming = useWrite(arm);

    async function savePinAndArm(pin) {
        if (!hasPin) await saveSafetyPin(pin);
        await arm();
        setChoosingPin(false);
    }

    return (
        <>
            <Button
                {...HALF_WIDTH}
                title="Arm this car"
                busy={arming.busy}
                onPress={hasPin ? arming.run : () => setChoosingPin(true)}
            />
            <Sheet open={choosingPin} title="Arm this car" onClose={() => setChoosingPin(false)}>
                <Text ink="inkSoft">First choose a safety PIN, so that nobody who takes your phone can disarm it.</Text>
                <NewPinEntry save={savePinAndArm} />
            </Sheet>
        </>
    );
}

function DisarmButton({ device }) {
    const nightReturns = ' Night arms it again when it has parked at home, or in an hour if it stays where it is.';
    return (
        <PinProtectedButton
            deviceId={device.id}
            action="vehicles.disarm"
            {...HALF_WIDTH}
            title="Disarm this car"
            text={`You can then drive it without an alarm.${device.vehicle.arming.by === 'night' ? nightReturns : ''}`}
        />
    );
}

/** What goes under the map on an ordinary day: arming the vehicle, sharing its position and reporting it stolen. */
export default function ArmingControl({ device, onReport }) {
    const { arming } = device.vehicle;
    const may = useMay(device);
    const status = useDeviceStatus(device, armingStatus);
    const isAskedFor = arming?.armedAt || arming?.by === 'person';
    return (
        <View style={styles.stack}>
            <View style={styles.row}>
                <View aria-live="polite" style={styles.status}>
                    <Status {...status} />
                </View>
                <SharePosition device={device} asIcon />
            </View>
            {may('control') && (
                <ButtonPairs>
                    {isAskedFor ? <DisarmButton device={device} /> : <ArmButton device={device} />}
                    <Button {...HALF_WIDTH} title="Report stolen" onPress={onReport} />
                </ButtonPairs>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: SPACE.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    status: { flex: 1, paddingLeft: SPACE.sm },
});
