import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { setUpRadioOf } from '../../../functions/shared/devices.js';
import { homeIdOf } from '../../../functions/shared/homes.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useStepBack } from '../../../hooks/useStepBack.js';
import { logError } from '../../../services/log.js';
import { selectUid } from '../../../services/session.js';
import { Problem } from '../../../utils/problemWords.js';
import { selectDevices } from '../../devices/slice.js';
import { useHomeForNewDevice } from '../../homes/components/HomeForNewDevice.jsx';
import { createPairing } from '../services/createPairing.js';
import { recentWifi, rememberWifi } from '../services/recentWifi.js';
import { describeFailure } from '../utils/failures.js';
import { formSchemaFor } from '../utils/schemas.js';

/** One try at a time. `progress` is null, or `{ step }` with its `failure` or its `outcome` once it has ended. */
function useAttempt() {
    const [progress, setProgress] = useState(null);
    const running = useRef(null);

    const stop = useCallback((ending) => {
        if (!running.current) return;
        running.current.abort();
        running.current = null;
        setProgress((reached) => ({ ...reached, ...ending }));
    }, []);

    // An SOS or an alarm that opens over this screen needs the internet at once.
    useFocusEffect(useCallback(() => () => stop({ failure: describeFailure(new Problem('interrupted')) }), [stop]));

    async function start(work) {
        running.current?.abort();
        running.current = new AbortController();
        const { signal } = running.current;
        try {
            const outcome = await work({ signal, enter: (step) => signal.aborted || setProgress({ step }) });
            if (!signal.aborted) stop({ outcome });
        } catch (error) {
            logError(error, 'adding a device');
            if (!signal.aborted) stop({ failure: describeFailure(error) });
        }
    }

    function cancel() {
        stop();
        setProgress(null);
    }

    return { progress, start, cancel };
}

/** All the state of adding a device, or of moving the given `device` to another Wi-Fi network. */
export function usePairing(device) {
    const store = useStore();
    const uid = useSelector(selectUid);
    const home = useHomeForNewDevice();
    const [ways] = useState(createPairing);
    const [remembered] = useState(() => recentWifi(uid));
    const [devicesBefore] = useState(() => selectDevices(store.getState()));
    const [chosenKind, chooseKind] = useState(useLocalSearchParams().kind === 'bridge' ? 'bridge' : null);
    const [lockName, pickLock] = useState(null);
    const [label, setLabel] = useState(null);
    const [scanning, setScanning] = useState(false);
    const [leaving, setLeaving] = useState(null);
    const { progress, start, cancel } = useAttempt();

    const kind = device?.kind ?? chosenKind;
    const radio = kind && setUpRadioOf(kind);
    const usesBluetooth = radio?.transport === 'ble';
    const target = radio && { ...radio, ...(usesBluetooth && { name: lockName }) };

    async function pair(values, attempt) {
        // After these failures the device is already on the network, and only the user's agreement was missing.
        const { offer } = progress?.failure ?? {};
        const way = offer ? ways.claim : ways[device ? 'move' : 'add'];
        const known = device && {
            deviceId: device.id,
            homeId: homeIdOf(device),
            name: device.name,
            place: device.place,
        };
        const outcome = await way(
            { ...values, homeId: home.homeId, ...known, target, kind: offer?.kind ?? kind },
            attempt,
        );
        if (target && !outcome.keptItsWifi && setUpRadioOf(outcome.kind ?? kind)) rememberWifi(uid, values);
        if (!device) home.show();
        return { ...outcome, wasOurs: devicesBefore.some(({ id }) => id === outcome.deviceId) };
    }

    const form = useSchemaForm({
        schema: formSchemaFor({ isNew: !device, usesWifi: Boolean(target) }),
        defaultValues: { pairingCode: '', ssid: '', password: '', name: '', place: '', ...remembered },
        save: (values) => void start((attempt) => pair(values, attempt)),
    });
    const { isDirty } = form.formState;

    function onLabel(scanned) {
        setScanning(false);
        setLabel({ ...scanned, chosenKind });
        form.setValue('pairingCode', scanned.pairingCode, { shouldValidate: true });
        if (scanned.kind) chooseKind(scanned.kind);
        if (scanned.lockName) pickLock(scanned.lockName);
        cancel();
    }

    function backToKinds() {
        chooseKind(null);
        pickLock(null);
        setLabel(null);
    }

    /** Back undoes one step at a time, and then asks before typing is lost. */
    function stepBack() {
        if (scanning) return () => setScanning(false);
        if (progress) return !progress.outcome && cancel;
        if (usesBluetooth && lockName) return () => pickLock(null);
        if (!device && kind) return backToKinds;
        return isDirty && ((leave) => setLeaving({ leave }));
    }
    useStepBack(stepBack());

    return {
        kind,
        chooseKind,
        target,
        needsRadar: usesBluetooth && !lockName,
        pickLock,
        scanner: { isOpen: scanning, open: () => setScanning(true), close: () => setScanning(false), onLabel },
        label,
        remembered,
        form,
        progress,
        cancel,
        isMoving: Boolean(device),
        leaveDialog: { leaving, onClose: () => setLeaving(null) },
    };
}
