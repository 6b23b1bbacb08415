import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { SECOND_MS } from '../../../functions/shared/time.js';
import { phoneNow } from '../../../services/clock.js';
import { countData } from '../services/dataMeter.js';
import { watchPicture, watchPlaylist } from '../services/signsOfLife.js';

// Playlists, requests and headers add about this much to the video itself.
const OVERHEAD_BYTES_PER_MS = 2.5;
// The delay that is shown stays put until it is this far out, so that it does not flicker between two figures.
const DELAY_SLACK_MS = 800;

/**
 * Watches the `player` and the playlist of what `useLiveSource` `found`, while `trying`. It tells `onEvent` what
 * `streamRules.js` needs and `onRefusal` why a playlist was refused, and counts the data used. It gives `shownAt()`, the
 * camera's time of the frame that was last on screen, and how many seconds that is `behindSec`.
 */
export function useSignsOfLife({ device, camera }, { player, found, trying }, { onEvent, onRefusal }) {
    const { playlist, route, attempt, aheadMs = 0 } = found;
    const shown = useRef(null);
    const [behindSec, setBehindSec] = useState(null);
    const report = useEffectEvent(onEvent);
    const refuse = useEffectEvent(onRefusal);
    const deviceId = device.id;

    useEffect(() => {
        if (!trying) return;
        const usesData = Boolean(route) && route !== 'local';
        const video = { startsAt: phoneNow() + aheadMs - camera.lagMs, playedMs: 0, bytesPerMs: 0, isDated: false };
        // Snapshot and Record can be tapped on the first frame, before the picture has been seen to move.
        if (playlist) shown.current = Math.round(video.startsAt);

        function onRead({ startsAt, bytesPerMs, startBytes }) {
            if (usesData && !video.bytesPerMs) countData(deviceId, startBytes);
            if (startsAt && !video.isDated) Object.assign(video, { startsAt, isDated: true });
            if (video.playedMs === 0) shown.current = Math.round(video.startsAt);
            video.bytesPerMs = bytesPerMs ?? video.bytesPerMs;
        }

        function onMoved(spanMs) {
            video.playedMs += spanMs;
            // A phone's player knows the time of its frame only if the playlist gives times, and a browser's never does.
            shown.current = Math.round(player.currentLiveTimestamp ?? video.startsAt + video.playedMs);
            const behindMs = Math.max(SECOND_MS, phoneNow() + aheadMs - shown.current);
            const isClose = (seconds) => Math.abs(seconds * SECOND_MS - behindMs) < DELAY_SLACK_MS;
            setBehindSec((seconds) => (isClose(seconds) ? seconds : Math.round(behindMs / SECOND_MS)));
            if (usesData && video.bytesPerMs) countData(deviceId, spanMs * (video.bytesPerMs + OVERHEAD_BYTES_PER_MS));
        }

        const stopPicture = watchPicture(player, (type, spanMs) => {
            if (type === 'moved') onMoved(spanMs);
            report(type, spanMs);
        });
        const listeners = {
            onRead,
            onNewSegment: () => report('newSegment'),
            onRefusal: (problem) => refuse({ problem, attempt }),
        };
        const stopPlaylist = playlist && watchPlaylist(playlist, { ...listeners, keepsReading: usesData });
        return () => {
            stopPicture();
            stopPlaylist?.();
        };
    }, [camera, deviceId, player, playlist, route, attempt, aheadMs, trying]);

    return { shownAt: () => shown.current, behindSec };
}
