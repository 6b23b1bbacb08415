import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import PinOrFingerprintEntry from '../../../components/safetyPin/PinOrFingerprintEntry.jsx';
import Text from '../../../components/Text.jsx';
import { takesCommand } from '../../../functions/shared/engine.js';
import { THEFT_SIGNS } from '../../../functions/shared/theft.js';
import { useMay } from '../../../hooks/useMay.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { selectDevice } from '../../devices/slice.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { alertDismissed } from '../slice.js';

/** How each of a vehicle's alarms is ended. */
const VEHICLE_ALARM_ENDINGS = {
    theft: {
        action: 'vehicles.disarm',
        title: "It's me",
        text: 'This ends the alarm for everybody, and disarms the vehicle.',
    },
    panic: {
        action: 'vehicles.endPanic',
        title: 'Everybody is safe',
        text: 'This ends the alarm for everybody. Be sure that whoever is in the vehicle is safe.',
    },
};

const RECOVERED = {
    action: 'vehicles.disarm',
    title: 'I have it back',
    text: 'This stops the link, ends the alarm for everybody, and disarms the vehicle.',
};

/** Ending a theft that has been reported also stops the link that the police may have, so its button must say so. */
export const endingFor = (kind, device) =>
    kind === 'theft' && device?.vehicle?.theft?.isReported ? RECOVERED : VEHICLE_ALARM_ENDINGS[kind];

/** A button for an `action` on a vehicle that takes the safety PIN. Somebody who has no PIN is only asked to confirm. */
export function PinProtectedButton({ deviceId, action, title, text, ...button }) {
    const hasPin = useSelector((state) => selectProfile(state)?.hasSafetyPin);
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);
    const send = (proof) => callOwner(action, { deviceId, ...proof });
    return (
        <>
            <Button title={title} onPress={() => setOpen(true)} {...button} />
            {hasPin ? (
                <Sheet open={open} title={title} onClose={close}>
                    <Text ink="inkSoft">{text}</Text>
                    <PinOrFingerprintEntry purpose={title} submit={(proof) => send(proof).then(close)} />
                </Sheet>
            ) : (
                <Dialog open={open} title={title} text={text} confirm="Confirm" onConfirm={send} onClose={close} />
            )}
        </>
    );
}

/** It draws nothing for any other kind of alarm, or for somebody who may not end one. */
export function EndVehicleAlarm({ alarm: { kind, deviceId }, ...button }) {
    const device = useSelector((state) => selectDevice(state, deviceId));
    const [may, ending] = [useMay(device), endingFor(kind, device)];
    return ending && may('control') ? <PinProtectedButton deviceId={deviceId} {...ending} {...button} /> : null;
}

/** On the alert screen: the way to the vehicle's map, and the way to end its alarm. */
export default function VehicleAlarm({ alarm, isOneOfSeveral }) {
    const device = useSelector((state) => selectDevice(state, alarm.deviceId));
    const [dispatch, may] = [useDispatch(), useMay(device)];
    if (!(alarm.kind in VEHICLE_ALARM_ENDINGS)) return null;

    function openVehicle() {
        // Otherwise the alert would open again over the map.
        dispatch(alertDismissed(alarm));
        router.dismissTo(deviceRoute({ kind: alarm.deviceKind, id: alarm.deviceId }));
    }

    const [vehicle, whose] = isOneOfSeveral ? [alarm.name, `${alarm.name}’s`] : ['it', 'the'];
    // An alarm can come by push before its tracker's record does.
    const mayCut = may('control') && (!device || takesCommand(device, 'cut'));
    const question = mayCut && THEFT_SIGNS[alarm.trigger]?.question;
    const title = question ? `Go to ${whose} engine cut` : `See where ${vehicle} is`;
    return (
        <>
            {question && (
                <Text variant="heading" ink="onFill" level={2}>
                    {question}
                </Text>
            )}
            <Button kind="onAlarmPlain" size="small" icon="map-marker-outline" title={title} onPress={openVehicle} />
            <EndVehicleAlarm alarm={alarm} kind="onAlarmPlain" size="small" />
        </>
    );
}
