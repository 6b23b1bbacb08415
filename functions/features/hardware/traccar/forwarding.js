import { matchReply, readReply } from './replies.js';
import { comesAfter } from '../../devices/order.js';
import { updateDevice, updatePart } from '../../devices/records.js';
import { applyReport } from '../../devices/report.js';
import { addressRoute } from '../addresses.js';
import { trackerReport } from '../trackerReport.js';
import { readKmh, readMoment, readText } from '../values.js';

export function readForwarded(position) {
    const { fixTime, deviceTime, serverTime, latitude, longitude, speed, course, valid, accuracy } = position;
    const motion = { speedKmh: readKmh(speed, 'knots'), heading: course };
    return {
        madeAt: readMoment(deviceTime),
        order: readMoment(serverTime),
        fix: { at: readMoment(fixTime), lat: latitude, lng: longitude, ...motion, valid, accuracy },
        attributes: position.attributes ?? {},
    };
}

/** A heartbeat or a reply repeats the last fix, speed and all, and so says nothing of how the vehicle moves now. */
const repeatsFix = ({ fix, madeAt }, { position }) => madeAt > fix.at && fix.at === position?.at;

function take(tx, device, { body }) {
    // A server-wide `forward.url` sends every one of the installer's customers.
    if (readText(body?.device?.uniqueId) !== device.traccar.uniqueId) {
        return updatePart(tx, device, 'traccar', { heardOthers: true });
    }
    const message = readForwarded(body.position ?? {});
    const report = trackerReport(message, device.lastReport, tx.now);
    const blocked = comesAfter(report, device.lastReport) ? report.state.engineCut : undefined;
    const { traccar, acks, engineCut } = matchReply(device, readReply(message.attributes), message.order, blocked);
    const state = { ...report.state, engineCut };
    const positions = repeatsFix(message, device.vehicle) ? [] : report.positions;
    return applyReport(tx, updateDevice(tx, device, { traccar }), { ...report, state, positions, acks });
}

export const forwardingRoute = addressRoute({ adapter: 'traccar', methods: ['POST'], take });
