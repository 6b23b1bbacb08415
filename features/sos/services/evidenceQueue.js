import { evidenceLeft, evidenceQueued, selectWaiting } from '../evidenceSlice.js';
import { overflowOf, queuedPath } from '../utils/evidenceRules.js';

export async function leaveQueue({ store, files }, item, outcome) {
    store.dispatch(evidenceLeft({ id: item.id, outcome }));
    await files.remove(queuedPath(item));
}

/** Moves a capture at `uri` out of the cache, which the phone may empty, and queues it. */
export async function joinQueue({ store, files }, { uri, ...item }) {
    const sizeBytes = await files.adopt(queuedPath(item), uri);
    store.dispatch(evidenceQueued({ ...item, sizeBytes }));
    const overflow = overflowOf(selectWaiting(store.getState()));
    await Promise.all(overflow.map((extra) => leaveQueue({ store, files }, extra, 'dropped')));
}
