import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { NO_DRIVING_ALERTS } from '../../../functions/shared/driving.js';
import { isJump, isMoving, withoutSpikes } from '../../../functions/shared/fixes.js';
import { stolenLinkPath, vehiclePath } from '../../../functions/shared/paths.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { unpackFixes } from '../../../functions/shared/tracks.js';
import { useMay } from '../../../hooks/useMay.js';
import { useOnScreen } from '../../../hooks/useOnScreen.js';
import { watchDocument } from '../../../services/liveData.js';
import { selectUid } from '../../../services/session.js';
import { useDeviceStatus } from '../../devices/hooks/useDevice.js';
import { selectKeptVehicle, stolenLinkReceived, vehicleReceived } from '../slice.js';
import { motionStatus } from '../utils/vehicleStatus.js';

const TRAIL_POINTS = 120;
const LONGEST_GAP_MS = 2 * MINUTE_MS;

/**
 * The device with its whole `vehicle`, which follows every fix while the screen shows. The device's own document has
 * only what Home needs. `geofences` is null until the server or the phone's own copy has answered, and always for staff.
 */
export function useLiveVehicle(device) {
    const { id, vehicle } = device;
    const [path, onScreen, dispatch] = [vehiclePath(device), useOnScreen(), useDispatch()];
    const readsHistory = useMay(device)('history');
    // The phone keeps nothing of a vehicle for staff.
    const [positionOnly, setPositionOnly] = useState(null);
    useEffect(() => {
        if (!onScreen) return;
        if (!readsHistory) return watchDocument(`${path}/position`, setPositionOnly);
        // Each has its own listener, so that a fix never brings the geofences with it.
        const hear = (document) => document && dispatch(vehicleReceived(id, [document]));
        const stops = ['live', 'limits'].map((part) => watchDocument(`${path}/${part}`, hear));
        return () => stops.forEach((stop) => stop());
    }, [dispatch, id, path, onScreen, readsHistory]);

    const kept = useSelector((state) => selectKeptVehicle(state, id));
    const { live, limits } = readsHistory ? kept : { live: positionOnly };
    const isOutdated = vehicle.position && !(live?.position?.at >= vehicle.position.at);
    // Until it next reports, a vehicle of format 1 has its geofences and its trip on the device.
    const unheard = { geofences: null, drivingAlerts: NO_DRIVING_ALERTS, underway: vehicle.history?.underway };
    return { ...device, vehicle: { ...unheard, ...vehicle, ...limits, ...(!isOutdated && live) } };
}

/** This person's own link to a stolen vehicle. It is null if there is none, and undefined until that is known. */
export function useStolenLink(device) {
    const [{ id, vehicle }, dispatch] = [device, useDispatch()];
    const path = stolenLinkPath(device, useSelector(selectUid));
    const mayHaveOne = useMay(device)('control') && vehicle.theft?.isReported;
    useEffect(() => {
        if (mayHaveOne) return watchDocument(path, (link) => dispatch(stolenLinkReceived(id, link)));
    }, [dispatch, id, path, mayHaveOne]);

    const { stolenLink } = useSelector((state) => selectKeptVehicle(state, id));
    const isFromEarlierTheft = stolenLink && stolenLink.theftSince !== vehicle.theft?.since;
    return mayHaveOne && !isFromEarlierTheft ? stolenLink : undefined;
}

/**
 * The vehicle's pin, or null before its first fix. It `isCurrent` while its position is not stale and the server is
 * answering.
 */
export function useVehiclePin(device) {
    const { position } = device.vehicle;
    const { stale, tone, atRest } = useDeviceStatus(device, motionStatus);
    if (!position) return null;
    const isCurrent = !stale && tone !== 'neutral';
    // An arrow would make a parked vehicle look as if it were driving off.
    const heading = isMoving(position) && !atRest ? position.heading : null;
    return { ...position, heading, id: device.id, label: device.name, isCurrent, ink: isCurrent ? 'live' : 'inkSoft' };
}

/** The positions seen since the screen opened, and the few just before, which cost no extra data. A gap starts it anew. */
export function useTrail({ position, unfiled, underway }) {
    const justBefore = () => (underway && unfiled ? withoutSpikes(unpackFixes(unfiled)) : []);
    const [trail, setTrail] = useState(() => [...justBefore().filter(({ at }) => at < position.at), position]);
    const last = trail.at(-1);
    if (last.at !== position.at) {
        const joins = position.at - last.at < LONGEST_GAP_MS && !isJump(last, position);
        setTrail([...(joins ? trail.slice(-TRAIL_POINTS) : []), position]);
    }
    return trail;
}
