import { DEMO } from './account.js';
import { liveTheWeek } from './week.js';
import { findOrCreateUid } from '../../functions/features/account/session.js';
import { LAGOS_HOME } from '../drives/lagosDrive.js';
import { fleet } from '../workbench/fleet.js';
import { server } from '../workbench/owners.js';
import { setTimer } from '../workbench/timerDriver.js';

const withUid = async ({ phone, displayName }) => ({ phone, displayName, uid: await findOrCreateUid(server, phone) });

/** One at a time, and those that hold a sync last, so that the Functions emulator boots no more processes than it must. */
async function bringOnline(devices) {
    for (const device of devices) fleet.set(device.id, device);
    for (const device of devices.toSorted((one, other) => one.listens - other.listens)) {
        await device.change({ internet: true, ...(device.kind === 'tracker' && { fix: LAGOS_HOME }) });
    }
}

/** Puts the demo household's week into Firestore, and hands its devices and its deadlines over to the present. */
export async function seedDemo() {
    const people = await Promise.all([DEMO, DEMO.spouse].map(withUid));
    const { documents, devices, savedMedia } = await liveTheWeek({
        people,
        clock: Date,
        mediaStore: server.mediaStore,
    });
    await server.store.commit(documents);
    await bringOnline(Object.values(devices));
    for (const { path, data } of documents) {
        if (path.startsWith('jobs/')) setTimer({ dueAt: data.dueAt, job: { type: data.type, key: data.key } });
    }
    return { people, devices, savedMedia };
}
