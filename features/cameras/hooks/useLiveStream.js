import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { useLiveSource } from './useLiveSource.js';
import { useNetworkHop } from './useNetworkHop.js';
import { useSignsOfLife } from './useSignsOfLife.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { usePlayer } from '../../../hooks/usePlayer.js';
import { selectOffline } from '../../../services/connection.js';
import { watchForReturn } from '../services/signsOfLife.js';
import { FIRST_TRY, isTrying, judgeStream } from '../utils/streamRules.js';

const AUTO_RETRY_MS = 4 * SECOND_MS;
const RESUME_AFTER_TALK_MS = 500;

/** Plays `feed` live, tries again when it fails, and says in `phase` whether to believe the picture. */
export function useLiveStream(feed, { muted }) {
    const { device, camera, view } = feed;
    const offline = useSelector(selectOffline);
    const [stream, setStream] = useState(FIRST_TRY);
    const [refusal, setRefusal] = useState(null);
    const { phase, attempt, failures } = stream;
    const trying = isTrying(stream);

    const send = (type, spanMs) => setStream((current) => judgeStream(current, { type, spanMs, offline }));
    const report = useEffectEvent(send);
    const { problem, ...answer } = useLiveSource(feed, attempt, send);
    const found = trying ? answer : {};
    const { source = null, route } = found;
    const player = usePlayer(source, { muted, onStatus: (status) => status === 'error' && send('error') });

    // A player reports only that it failed, so the reason comes from the app's own fetch of the playlist.
    function onRefusal(refused) {
        if (refused.attempt !== attempt) return;
        setRefusal(refused);
        send('error');
    }
    const { shownAt, behindSec } = useSignsOfLife(feed, { player, found, trying }, { onEvent: send, onRefusal });
    useNetworkHop(camera, route, () => send(trying ? 'renew' : 'retry'));

    useEffect(() => void (trying || camera.reconnect()), [camera, trying]);

    // Closing the microphone after a talk ends iOS's audio session, which pauses the player a moment later.
    const resume = useEffectEvent(() => player.status === 'readyToPlay' && !player.playing && player.play());
    useEffect(() => {
        const timer = setTimeout(() => resume(), RESUME_AFTER_TALK_MS);
        return () => clearTimeout(timer);
    }, [muted]);

    useEffect(() => {
        if (trying) return;
        if (phase !== 'failed') return watchForReturn(camera, view, () => report('retry'));
        const timer = setTimeout(() => report('retry'), AUTO_RETRY_MS);
        return () => clearTimeout(timer);
    }, [camera, view, phase, trying]);

    // Tries at once when the phone is back online, or the server hears that the camera's power is back.
    const reachableBoot = !offline && device.online && device.camera.ready ? device.lastReport.boot : null;
    const [triedBoot, setTriedBoot] = useState(reachableBoot);
    if (reachableBoot !== triedBoot) {
        setTriedBoot(reachableBoot);
        if (reachableBoot !== null) send('retry');
    }

    return {
        phase: offline && !trying ? 'noConnection' : phase,
        hasPicture: trying && phase !== 'connecting',
        failures,
        problem: problem ?? (refusal?.attempt === attempt && !trying ? refusal.problem : undefined),
        picture: source && { player, onFirstFrameRender: () => send('firstFrame') },
        retry: () => send('retry'),
        ...{ route, shownAt, behindSec },
    };
}
