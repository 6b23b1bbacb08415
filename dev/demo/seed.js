import { getFirestore } from 'firebase-admin/firestore';

import { DEMO } from './account.js';
import { userPath } from '../../functions/shared/paths.js';
import { startDevice } from '../workbench/fleet.js';
import { ownerFor } from '../workbench/owners.js';

export async function seedDemo() {
    const owner = await ownerFor(DEMO.phone);
    await getFirestore().doc(userPath(owner.uid)).update({ displayName: DEMO.displayName });
    for (const contact of DEMO.contacts) await owner.call('contacts.save', contact);
    await owner.call('account.setSafetyPin', { pin: DEMO.safetyPin });
    const started = {};
    for (const device of DEMO.devices) started[device.kind] = await startDevice({ ...device, ownerPhone: DEMO.phone });
    await owner.call('cameras.linkTracker', { deviceId: started.dashCam.id, trackerId: started.tracker.id });
}
