import { useEffect } from 'react';

import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useMay } from '../../../hooks/useMay.js';
import { useOnScreen } from '../../../hooks/useOnScreen.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { logFailure } from '../../../services/log.js';
import { callInBackground, callOwner } from '../../../services/server.js';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';
import { durationWords } from '../utils/tripWords.js';
import { FAULTS, whereaboutsOf } from '../utils/vehicleStatus.js';

/** Tells the server that the warning has been seen, so that no text follows the push. */
function useMarkSeen(device) {
    const [{ id: deviceId }, onScreen, isTold] = [device, useOnScreen(), useMay(device)('history')];
    useEffect(() => {
        if (!onScreen || !isTold) return;
        callInBackground('vehicles.seePowerWarning', { deviceId }).catch(logFailure('reporting a seen warning'));
    }, [deviceId, onScreen, isTold]);
}

function PowerWarning({ device }) {
    useMarkSeen(device);
    const clearing = useWrite(() => callOwner('vehicles.clearPowerWarning', { deviceId: device.id }));
    const may = useMay(device);
    return (
        <Notice
            icon="power-plug-off-outline"
            title="Tracker lost power"
            text="It may have been unplugged, or the vehicle’s battery taken out. Check the vehicle."
        >
            {/* Our own trackers always say when the power is back. Other makers' may not. */}
            {Boolean(device.hardware) && may('control') && (
                <Button
                    kind="caution"
                    size="small"
                    title="I have checked, and it has power"
                    busy={clearing.busy}
                    onPress={clearing.run}
                />
            )}
        </Notice>
    );
}

function clockWords({ aheadMs, rolledOver }) {
    const errors = [
        rolledOver && 'date is about 19 years behind',
        aheadMs > 0 && `clock is ${durationWords(aheadMs)} ahead`,
    ];
    return `The tracker’s ${errors.filter(Boolean).join(', and its ')}. Maigadi corrects this, so the times here are right.`;
}

export default function VehicleWarnings({ device }) {
    const connection = useDeviceStatus(device);
    const { powerLost, setAside, clockError, position } = device.vehicle;
    const whereabouts = whereaboutsOf(device.vehicle);
    // With no position, `VehicleScreen` shows the fault where the map would be.
    const fault = device.online && position && FAULTS[setAside?.fault ?? whereabouts.fault];
    const isNoWorry = fault?.isNormalIndoors && whereabouts.state !== 'lost';
    // One poor fix under a bridge is not worth making the screen jump.
    const isPassing = isNoWorry && whereabouts.state === 'driving';
    return (
        <>
            {!device.online && (
                <Notice
                    icon="signal-off"
                    title={connection.words}
                    text="The vehicle may have moved. No alert can come until the tracker is back, so check its power and airtime."
                />
            )}
            {powerLost && <PowerWarning device={device} />}
            {fault && !isPassing && (
                <Notice
                    tone={isNoWorry ? 'neutral' : 'caution'}
                    icon="satellite-variant"
                    title={fault.title}
                    text={fault.text}
                />
            )}
            {clockError && <Notice tone="neutral" icon="clock-check-outline" text={clockWords(clockError)} />}
        </>
    );
}
