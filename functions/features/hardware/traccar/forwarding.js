import { matchReply, readReply } from './replies.js';
import { updateDevice, updatePart } from '../../../records/devices.js';
import { comesAfter } from '../../devices/order.js';
import { applyReport } from '../../devices/report.js';
import { vehiclePaths } from '../../vehicles/records.js';
import { trueTime } from '../../vehicles/rules/clock.js';
import { addressRoute } from '../addresses.js';
import { loadTracker, trackerReport, withNews } from '../trackerReport.js';
import { readKmh, readMoment, readText } from '../values.js';

export function readForwarded(position) {
    const { fixTime, deviceTime, serverTime, latitude, longitude, speed, course, valid, accuracy } = position;
    const motion = { speedKmh: readKmh(speed, 'knots'), heading: course };
    return {
        madeAt: readMoment(deviceTime),
        heardAt: readMoment(serverTime),
        isWired: true,
        protocol: position.protocol,
        fix: { at: readMoment(fixTime), lat: latitude, lng: longitude, ...motion, valid, accuracy },
        attributes: position.attributes ?? {},
    };
}

/** A heartbeat or a reply repeats the last fix, speed and all, and so says nothing of how the vehicle moves now. */
const repeatsFix = ({ fix, madeAt }, { position, clock }, now) =>
    madeAt !== fix.at && trueTime(clock, fix.at, now) === position?.at;

async function take(tx, device, { body }) {
    // A server-wide `forward.url` sends every one of the installer's customers.
    if (readText(body?.device?.uniqueId) !== device.traccar.uniqueId) {
        return updatePart(tx, device, 'traccar', { heardOthers: true });
    }
    const message = readForwarded(body.position ?? {});
    const tracker = await loadTracker(tx, device);
    const report = trackerReport(message, tracker, tx.now);
    const isNewest = comesAfter(report, tracker.lastReport);
    const heard = { reply: readReply(message.attributes), blocked: isNewest ? report.state.engineCut : undefined };
    const { traccar, acks, engineCut, blockedAt } = matchReply(tracker, heard, message.heardAt);
    const tellsOfRelay = engineCut !== undefined;
    const told = tellsOfRelay ? withNews(report, tracker.lastReport, { engineCut }) : report;
    // An overtaken reply's old speed must not pass for the newest.
    const isOldFix = repeatsFix(message, tracker.vehicle, tx.now) || (tellsOfRelay && !isNewest);
    await applyReport(tx, updateDevice(tx, device, { traccar }), {
        ...told,
        positions: isOldFix ? [] : report.positions,
        acks,
        adapterNotes: { ...report.adapterNotes, blockedAt },
    });
}

export const forwardingRoute = addressRoute({ adapter: 'traccar', methods: ['POST'], reads: vehiclePaths, take });
