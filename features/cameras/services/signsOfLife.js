/** The evidence by which `streamRules.js` judges a stream. Each watcher gives the function that stops it. */
import { problemIn, request } from './request.js';
import { readPlaylist } from '../../../functions/shared/playlists.js';
import { logFailure } from '../../../services/log.js';

const PICTURE_CHECK_MS = 250;
const PLAYLIST_CHECK_MS = 400;

// A healthy camera has added a segment by then, so the checks slow down to spare data.
const QUICK_CHECKS = 10;
const SLOW_CHECK_MS = 3000;
const METER_CHECK_MS = 10_000;
const RETURN_CHECK_MS = 8000;

// The relay holds the first fetch while it wakes the camera.
const PLAYLIST_LIMIT_MS = 14_000;

/** Tells `report` at each check that the picture has "moved", or for how long it "stoodStill". */
export function watchPicture(player, report) {
    let last = { position: 0, at: performance.now() };
    const timer = setInterval(() => {
        const now = { position: player.currentTime, at: performance.now() };
        // Android counts from the start of the playlist, so its position shifts even while it waits.
        const moved = player.playing && now.position !== last.position;
        report(moved ? 'moved' : 'stoodStill', now.at - last.at);
        last = now;
    }, PICTURE_CHECK_MS);
    return () => clearInterval(timer);
}

/** Gives what `readPlaylist` finds, or the `refusal` if the answer was one. It gives neither if none came. */
async function fetchPlaylist({ uri }) {
    const answer = await request(uri, { cache: 'no-store', limitMs: PLAYLIST_LIMIT_MS }).catch(() => ({
        text: '',
    }));
    return answer.status >= 400 ? { refusal: problemIn(answer) } : { ...readPlaylist(answer.text) };
}

/**
 * Tells `onNewSegment` once `playlist` has grown. This needs no clock, which a power cut may have reset. `onRead` gets each
 * reading, and `onRefusal` a refusal. One that `keepsReading` goes on afterwards, slowly.
 */
export function watchPlaylist(playlist, { onRead, onNewSegment, onRefusal, keepsReading }) {
    let wanted = true;
    let hasGrown = false;
    let checks = 0;
    let timer;
    async function compareWith(earlier) {
        const { refusal, count, ...facts } = await fetchPlaylist(playlist);
        // The player may have failed on the same refusal first, and the reason is still wanted then.
        if (refusal) return onRefusal(refusal);
        if (!wanted) return;
        if (count) onRead(facts);
        if (earlier && count && count !== earlier && !hasGrown) {
            hasGrown = true;
            onNewSegment();
        }
        if (hasGrown && !keepsReading) return;
        const waitMs = ++checks <= QUICK_CHECKS ? PLAYLIST_CHECK_MS : SLOW_CHECK_MS;
        timer = setTimeout(() => compareWith(earlier ?? count), hasGrown ? METER_CHECK_MS : waitMs);
    }
    compareWith(null);
    return () => {
        wanted = false;
        clearTimeout(timer);
    };
}

/** Tells `onReturn` once a camera that was given up on is filming again. It fetches no video. */
export function watchForReturn(camera, view, onReturn) {
    let wanted = true;
    let timer;
    async function compareWith(earlier) {
        const found = await camera.live(view).catch(logFailure('looking for a camera', null));
        const { count } = found && wanted ? await fetchPlaylist(found.playlist) : {};
        if (!wanted) return;
        if (earlier && count && count !== earlier) return onReturn();
        if (!count) camera.reconnect();
        timer = setTimeout(() => compareWith(count), count && !earlier ? SLOW_CHECK_MS : RETURN_CHECK_MS);
    }
    timer = setTimeout(compareWith, SLOW_CHECK_MS);
    return () => {
        wanted = false;
        clearTimeout(timer);
    };
}
