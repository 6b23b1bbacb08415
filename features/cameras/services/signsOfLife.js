/** The evidence by which `streamRules.js` judges a stream. Each watcher gives the function that stops it. */
import { request } from './request.js';

const PICTURE_CHECK_MS = 250;
const PLAYLIST_CHECK_MS = 400;

// A healthy camera has added a segment by then, so the checks slow down to spare data.
const QUICK_CHECKS = 10;
const SLOW_CHECK_MS = 3000;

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

/** How many segments an HLS playlist has ever listed, or null if it cannot be read. */
async function countSegments({ uri, headers }) {
    const { text = '' } = await request(uri, { headers, cache: 'no-store' }).catch(() => ({}));
    const listed = text.match(/^#EXTINF/gm);
    const [, dropped = 0] = /^#EXT-X-MEDIA-SEQUENCE:(\d+)/m.exec(text) ?? [];
    return listed && Number(dropped) + listed.length;
}

/** Tells `report` of the first "newSegment" in `playlist`. This needs no clock, which a power cut may have reset. */
export function watchPlaylist(playlist, report) {
    let wanted = true;
    let checks = 0;
    let timer;
    async function compareWith(earlier) {
        const count = await countSegments(playlist);
        if (!wanted) return;
        const waitMs = ++checks <= QUICK_CHECKS ? PLAYLIST_CHECK_MS : SLOW_CHECK_MS;
        if (earlier && count && count !== earlier) report('newSegment');
        else timer = setTimeout(() => compareWith(earlier ?? count), waitMs);
    }
    compareWith(null);
    return () => {
        wanted = false;
        clearTimeout(timer);
    };
}
