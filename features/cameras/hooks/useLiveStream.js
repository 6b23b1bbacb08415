import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { useLiveSource } from './useLiveSource.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { usePlayer } from '../../../hooks/usePlayer.js';
import { selectNetworkType, selectOffline } from '../../../services/connection.js';
import { watchPicture, watchPlaylist } from '../services/signsOfLife.js';
import { FIRST_TRY, isTrying, judgeStream } from '../utils/streamRules.js';

const AUTO_RETRY_MS = 4 * SECOND_MS;
const RESUME_AFTER_TALK_MS = 500;

/** Plays `feed` live, tries again when it fails, and says in `phase` whether to believe the picture. */
export function useLiveStream(feed, { muted }) {
    const { device, camera } = feed;
    const offline = useSelector(selectOffline);
    const [stream, setStream] = useState(FIRST_TRY);
    const { phase, attempt, failures } = stream;
    const trying = isTrying(stream);

    const send = (type, spanMs) => setStream((current) => judgeStream(current, { type, spanMs, offline }));
    const report = useEffectEvent(send);
    const { problem, ...found } = useLiveSource(feed, attempt, send);
    const { source = null, playlist } = trying ? found : {};
    const player = usePlayer(source, { muted, onStatus: (status) => status === 'error' && send('error') });

    useEffect(() => playlist && watchPlaylist(playlist, (type) => report(type)), [playlist]);

    useEffect(() => {
        if (trying) return watchPicture(player, (type, spanMs) => report(type, spanMs));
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
    const reachableBoot = !offline && device?.online && device.camera.ready ? device.lastReport.boot : null;
    const [triedBoot, setTriedBoot] = useState(reachableBoot);
    if (reachableBoot !== triedBoot) {
        setTriedBoot(reachableBoot);
        if (reachableBoot !== null) send('retry');
    }

    // Left alone, the player would take its token or password to whatever holds that address on the new network.
    const networkType = useSelector(selectNetworkType);
    const [triedNetworkType, setTriedNetworkType] = useState(networkType);
    if (networkType !== triedNetworkType) {
        setTriedNetworkType(networkType);
        send('renew');
    }

    return {
        phase: offline && phase !== 'live' ? 'noConnection' : phase,
        failures,
        problem,
        picture: source && { player, onFirstFrameRender: () => send('firstFrame') },
        retry: () => send('retry'),
    };
}
