import { issueLinks, listLinks, stopLinks } from './links.js';
import { withLatestContact } from '../../../records/deviceFamilies.js';
import { silentAt } from '../../../records/devices.js';
import { stolenReportSchema } from '../../../shared/theft.js';
import { HOUR_MS } from '../../../shared/time.js';
import { emit } from '../../notifications/emit.js';
import { vehicleAction } from '../actions.js';
import { advance } from '../advance.js';
import { actionWithProof } from '../armingActions.js';
import { newTheft } from '../rules/theft.js';

/**
 * Begins a theft that a person has reported with no alarm. Its deadline for silence is set here, from the tracker's
 * last report, because the tracker may never report again.
 */
async function theftSince(tx, device, since) {
    const heard = await withLatestContact(tx, device);
    return { ...newTheft(since), ...(heard.online && { heardAt: heard.lastSeenAt, silentAt: silentAt(heard) }) };
}

/** Reporting it again corrects the details and renews the links. */
const reportStolen = vehicleAction({
    schema: stolenReportSchema,
    async run(tx, { takenHoursAgo, ...description }, { device, vehicle, caller }) {
        const unexpired = (await listLinks(tx, device)).filter((link) => link.expiresAt > tx.now);
        const known = vehicle.theft ?? (await theftSince(tx, device, tx.now - takenHoursAgo * HOUR_MS));
        const theft = { ...known, isReported: true };
        const links = await issueLinks(tx, device, { unexpired, theft });
        await advance(tx, device, { changes: { description, theft } });
        if (unexpired.length === 0) await emit(tx, device, 'reportedStolen', {}, { by: caller.by });
        const { url, expiresAt } = links.find(({ id }) => id === caller.uid);
        return { url, expiresAt };
    },
});

export const stolenActions = {
    'vehicles.reportStolen': reportStolen,
    'vehicles.stopStolenLink': actionWithProof((tx, { device }) => stopLinks(tx, device)),
};
