/**
 * Starts a player between key frames, as `shared/playlists.js` describes. The camera sends a lead-in unasked for the viewer
 * who wakes it. Each later viewer needs another, which only the camera can make.
 */
import { storeAnswer } from './asks.js';
import { piecePath, readAsWatcher, relayPath, videoGone } from './session.js';
import { transact } from '../../../services/transact.js';
import { Transaction } from '../../../services/Transaction.js';
import { isLeadInRelayed, leadInName, needsLeadIn, newStartFor, withStart } from '../../../shared/playlists.js';
import { getBytes } from '../storedBytes.js';

/**
 * Gives the relay's `starts`, with this `player` in them if it needs to be. Its lead-in is fetched before it gets its
 * playlist, because Chromium gives up on a first segment that is slow, and jumps to one that it cannot decode.
 */
export async function startPlayer(server, watcher, { view, player, starts, segments }) {
    const first = newStartFor(player, starts, segments);
    if (!first || (needsLeadIn(first) && !isLeadInRelayed(first))) return starts;
    const request = { method: 'GET', path: `${view}/${leadInName(first.cameraSeq)}`, query: {} };
    const pieces = needsLeadIn(first) ? await storeAnswer(server, watcher, request) : null;
    return transact(server, async (tx) => {
        const relay = await tx.get(relayPath(watcher));
        return tx.update(relayPath(watcher), {
            starts: withStart(relay.starts, { player, view, seq: first.seq, pieces }),
        }).starts;
    });
}

export async function relayedLeadIn(server, watcher, { view, seq }) {
    const [, relay] = await readAsWatcher(new Transaction(server), watcher, relayPath(watcher));
    const { pieces = [] } = relay?.starts.findLast((one) => one.view === view && one.seq === seq && one.pieces) ?? {};
    const parts = await Promise.all(pieces.map((number) => getBytes(server, piecePath(watcher, 'asks', number))));
    if (parts.length === 0 || !parts.every(Boolean)) throw videoGone();
    return Buffer.concat(parts);
}
