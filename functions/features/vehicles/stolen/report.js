/**
 * "Report stolen" gives a vehicle a `stolenReport`, which is `{ url, expiresAt, byId }`. The link works for exactly as long
 * as that names it, so the link's own document says only which vehicle to look at.
 */
import { newId } from '../../../services/secrets.js';
import { may, maySee, roleIn } from '../../../shared/homes.js';
import { STOLEN_LINK_DAYS, stolenReportSchema } from '../../../shared/theft.js';
import { DAY_MS, HOUR_MS } from '../../../shared/time.js';
import { linkPath, linkUrl } from '../../contacts/links.js';
import { withLatestContact } from '../../devices/families.js';
import { silentAt } from '../../devices/records.js';
import { homeOf } from '../../homes/records.js';
import { emit } from '../../notifications/emit.js';
import { vehicleAction } from '../actions.js';
import { advance } from '../advance.js';
import { actionWithProof } from '../armingActions.js';
import { loadVehicle } from '../records.js';
import { newTheft } from '../rules/theft.js';

// Until then, a dead link says that it has ended. After that it looks like any other unknown link.
const LINK_REMEMBERED_MS = 30 * DAY_MS;

/** A theft that no alarm began. Its tracker may never report again, so its silence is awaited from its last report. */
async function theftSince(tx, device, since) {
    const heard = await withLatestContact(tx, device);
    return { ...newTheft(since), ...(heard.online && { heardAt: heard.lastSeenAt, silentAt: silentAt(heard) }) };
}

/** Reporting it again corrects the details and renews the same link, which the police may already have. */
const reportStolen = vehicleAction({
    schema: stolenReportSchema,
    async run(tx, { takenHoursAgo, ...description }, { device, vehicle, caller }) {
        const standing = vehicle.stolenReport?.expiresAt > tx.now ? vehicle.stolenReport : null;
        const token = standing?.url.split('/').at(-1) ?? newId();
        const expiresAt = tx.now + STOLEN_LINK_DAYS * DAY_MS;
        const link = { kind: 'stolen', ownerId: device.ownerId, deviceId: device.id };
        tx.set(linkPath(token), { ...link, expiresAt: expiresAt + LINK_REMEMBERED_MS });

        const stolenReport = { url: linkUrl(token), expiresAt, byId: standing?.byId ?? caller.uid };
        const known = vehicle.theft ?? (await theftSince(tx, device, tx.now - takenHoursAgo * HOUR_MS));
        const theft = { ...known, isReported: true };
        await advance(tx, device, { changes: { description, stolenReport, theft } });
        if (!standing) await emit(tx, device, 'reportedStolen', {}, { by: caller.by });
        return { url: stolenReport.url, expiresAt };
    },
});

const stopLink = (tx, { device }) => advance(tx, device, { changes: { stolenReport: null } });

/** Somebody who is no longer shown a vehicle must not go on following it through a link that they made. */
export async function stopLinkOfOutsider(tx, device) {
    const [{ stolenReport }, home] = await Promise.all([loadVehicle(tx, device), homeOf(tx, device)]);
    const role = stolenReport && roleIn(home, stolenReport.byId);
    if (stolenReport && !(may(role, 'control') && maySee(role, device))) await stopLink(tx, { device });
}

export const stolenActions = {
    'vehicles.reportStolen': reportStolen,
    'vehicles.stopStolenLink': actionWithProof(stopLink),
};
