/** The last step of an unseen alarm: a text to the contact that the owner chose for the detector. */
import anyAscii from 'any-ascii';

import { neighbourNotice, neighbourText } from './notices.js';
import { vaultPath } from '../../services/privatePaths.js';
import { userPath } from '../../shared/paths.js';
import { findDevice, updatePart } from '../devices/records.js';
import { sendWorded } from '../format1Messages.js';
import { notify } from '../notifications/notify.js';

async function neighbourDue(tx, { ownerId, deviceId }) {
    const [device, vault, profile] = await Promise.all([
        findDevice(tx, { ownerId, deviceId }),
        tx.get(vaultPath(ownerId)),
        tx.get(userPath(ownerId)),
    ]);
    if (!device?.detector.neighbourDueAt || !vault || !profile) return;
    updatePart(tx, device, 'detector', { neighbourDueAt: null });

    const contact = vault.contacts?.find(({ id }) => id === device.detector.neighbourId);
    if (!contact) return notify(tx, device, neighbourNotice(device, 'deleted'));
    const body = anyAscii(neighbourText(device, { name: profile.displayName, phone: vault.phone }));
    const receipt = { type: 'detectors.neighbourOutcome', payload: { deviceId, name: contact.name } };
    sendWorded(tx, { ownerId, channel: 'sms', to: contact.phone, body, receipt });
}

async function neighbourOutcome(tx, { outcome, name, ...ids }) {
    const device = !['retrying', 'unknown'].includes(outcome) && (await findDevice(tx, ids));
    if (device) await notify(tx, device, neighbourNotice(device, outcome, name));
}

export const neighbourTasks = {
    'detectors.neighbourDue': neighbourDue,
    'detectors.neighbourOutcome': neighbourOutcome,
};
