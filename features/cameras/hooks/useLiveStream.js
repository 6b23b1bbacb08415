import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { SECOND_MS } from '../../../functions/shared/time.js';
import { usePlayer } from '../../../hooks/usePlayer.js';
import { selectOffline } from '../../../services/connection.js';
import { FIRST_TRY, isTrying, judgeStream } from '../utils/streamRules.js';

const CHECK_MS = 250;
const AUTO_RETRY_MS = 4 * SECOND_MS;
const RESUME_AFTER_TALK_MS = 500;

/** Tells `onCheck` whether the picture has moved since the last check. Gives the function that stops it. */
function watchProgress(player, onCheck) {
    let last = { position: 0, at: performance.now() };
    const timer = setInterval(() => {
        const now = { position: player.currentTime, at: performance.now() };
        // Android counts from the start of the playlist, so its position shifts even while it waits.
        const moved = player.playing && now.position !== last.position;
        // However late a check runs, one step of the picture proves no more than one check's worth.
        if (moved) onCheck('moved', CHECK_MS);
        else onCheck('stoodStill', now.at - last.at);
        last = now;
    }, CHECK_MS);
    return () => clearInterval(timer);
}

/** Plays the camera's live `view`, tries again when it fails, and says in `phase` whether to believe the picture. */
export function useLiveStream({ device, camera, view }, { muted }) {
    const offline = useSelector(selectOffline);
    const [stream, setStream] = useState(FIRST_TRY);
    const [opened, setOpened] = useState(null);
    const { phase, attempt } = stream;
    const { source: found, problem } = opened?.attempt === attempt ? opened : {};
    const trying = isTrying(stream);

    const send = (type, spanMs) => setStream((current) => judgeStream(current, { type, spanMs, offline }));
    const report = useEffectEvent(send);
    const source = (trying && found) || null;
    const player = usePlayer(source, { muted, onStatus: (status) => status === 'error' && send('error') });

    useEffect(() => {
        let renewal;
        let wanted = true;
        // The old picture plays on until the new token is in hand.
        const renew = () => Promise.allSettled([camera.connect()]).then(() => wanted && report('renew'));
        camera.live(view).then(
            ({ source, renewInMs }) => {
                if (!wanted) return;
                setOpened({ source, attempt });
                if (renewInMs) renewal = setTimeout(renew, renewInMs);
            },
            (problem) => {
                if (!wanted) return;
                setOpened({ problem, attempt });
                report(problem.reason === 'offline' ? 'cutOff' : 'error');
            },
        );
        return () => {
            wanted = false;
            clearTimeout(renewal);
        };
    }, [camera, view, attempt]);

    useEffect(() => {
        if (trying) return watchProgress(player, (type, spanMs) => report(type, spanMs));
        camera.reconnect();
    }, [camera, player, trying]);

    // Closing the microphone after a talk ends iOS's audio session, which pauses the player a moment later.
    const resume = useEffectEvent(() => player.status === 'readyToPlay' && !player.playing && player.play());
    useEffect(() => {
        const timer = setTimeout(() => resume(), RESUME_AFTER_TALK_MS);
        return () => clearTimeout(timer);
    }, [muted]);

    useEffect(() => {
        if (offline || !['failed', 'noConnection'].includes(phase)) return;
        const timer = setTimeout(() => report('retry'), AUTO_RETRY_MS);
        return () => clearTimeout(timer);
    }, [phase, offline]);

    // Tries at once when the phone is back online, or the server hears that the camera's power is back.
    const life = !offline && device.online && device.camera.ready && device.lastReport.boot;
    const [knownLife, setKnownLife] = useState(life);
    if (life !== knownLife) {
        setKnownLife(life);
        if (life !== false) send('retry');
    }

    return {
        phase: offline && phase !== 'live' ? 'noConnection' : phase,
        failures: stream.failures,
        problem,
        picture: source && { player, onFirstFrameRender: () => send('firstFrame') },
        retry: () => send('retry'),
    };
}
