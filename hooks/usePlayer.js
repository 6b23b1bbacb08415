import { useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useLayoutEffect, useRef } from 'react';

/** A player that starts `source` as soon as it can, and stops fetching as soon as it is no longer wanted. */
export function usePlayer(source, { muted = false, onError }) {
    const player = useVideoPlayer(source);
    const started = useRef(null);

    useEventListener(player, 'statusChange', ({ status }) => {
        if (status === 'error') onError();
        if (status !== 'readyToPlay' || started.current === player) return;
        started.current = player;
        player.play();
    });
    useLayoutEffect(() => void Object.assign(player, { muted }), [player, muted]);
    // A layout effect, because the library lets go of the player in an ordinary one.
    useLayoutEffect(() => () => player.replace(null, true), [player]);
    return player;
}
