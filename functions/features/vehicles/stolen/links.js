/**
 * Each of the owner and family has their own link to a stolen vehicle, and can read nobody else's. So somebody who is shut
 * out loses theirs, and the one that the owner gave to the police goes on working.
 *
 * `stolenLinks/{uid}`, under the device, is `{ id, url, expiresAt, theftSince }`. A link works only while that document
 * holds its address. The document that the link's token leads to just names the device and the person.
 */
import { getHousehold, homeOf } from '../../../records/homes.js';
import { newId } from '../../../services/secrets.js';
import { may, maySee, roleIn } from '../../../shared/homes.js';
import { stolenLinkPath } from '../../../shared/paths.js';
import { STOLEN_LINK_DAYS } from '../../../shared/theft.js';
import { DAY_MS } from '../../../shared/time.js';
import { linkPath, linkUrl } from '../../contacts/links.js';
import { loadVehicle } from '../records.js';

// Until then, a dead link says that it has ended. After that it looks like any other unknown link.
const LINK_REMEMBERED_MS = 30 * DAY_MS;

export const listLinks = (tx, device) => tx.list(stolenLinkPath(device));

/** The ids of the people who may have a link. The commit fails if somebody joins or leaves meanwhile. */
async function linkHolders(tx, device) {
    const [home] = await Promise.all([homeOf(tx, device), getHousehold(tx, device.ownerId)]);
    const everybody = [...new Set([device.ownerId, ...home.people.map(({ id }) => id)])];
    return everybody.filter((id) => may(roleIn(home, id), 'control') && maySee(roleIn(home, id), device));
}

/** Gives everybody's link. An `unexpired` one keeps its address, since the police may already have it. */
export async function issueLinks(tx, device, { unexpired, theft }) {
    const expiresAt = tx.now + STOLEN_LINK_DAYS * DAY_MS;
    return (await linkHolders(tx, device)).map((id) => {
        const token =
            unexpired
                .find((link) => link.id === id)
                ?.url.split('/')
                .at(-1) ?? newId();
        const subject = { kind: 'stolen', ownerId: device.ownerId, deviceId: device.id, holderId: id };
        tx.set(linkPath(token), { ...subject, expiresAt: expiresAt + LINK_REMEMBERED_MS });
        return tx.set(stolenLinkPath(device, id), { id, url: linkUrl(token), expiresAt, theftSince: theft.since });
    });
}

export async function stopLinks(tx, device, { except = [] } = {}) {
    // Reporting it stolen changes the vehicle, so reading that first makes the commit fail if a link is made meanwhile.
    const { theft } = await loadVehicle(tx, device);
    const links = theft?.isReported ? await listLinks(tx, device) : [];
    for (const { id } of links) if (!except.includes(id)) tx.delete(stolenLinkPath(device, id));
}

export const stopLinksOfOutsiders = async (tx, device) =>
    stopLinks(tx, device, { except: await linkHolders(tx, device) });
