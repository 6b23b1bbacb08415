import { matchReply, readReply } from './replies.js';
import { comesAfter } from '../../devices/order.js';
import { updateDevice, updatePart } from '../../devices/records.js';
import { applyReport } from '../../devices/report.js';
import { addressRoute } from '../addresses.js';
import { trackerReport, withNews } from '../trackerReport.js';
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
    const isNewest = comesAfter(report, device.lastReport);
    const blocked = isNewest ? report.state.engineCut : undefined;
    const { traccar, acks, engineCut } = matchReply(device, readReply(message.attributes), message.order, blocked);
    const tellsOfRelay = engineCut !== undefined;
    const told = tellsOfRelay ? withNews(report, device.lastReport, { engineCut }) : report;
    // An overtaken reply's old speed must not pass for the newest.
    const positions = repeatsFix(message, device.vehicle) || (tellsOfRelay && !isNewest) ? [] : report.positions;
    return applyReport(tx, updateDevice(tx, device, { traccar }), { ...told, positions, acks });
}

export const forwardingRoute = addressRoute({ adapter: 'traccar', methods: ['POST'], take });
