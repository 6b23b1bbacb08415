import { useVideoPlayer } from 'expo-video';
import { useEffectEvent, useLayoutEffect } from 'react';

/**
 * A player that starts `source` as soon as it can, and stops fetching as soon as it is no longer wanted. `onStatus`
 * gets each of expo-video's statuses.
 */
export function usePlayer(source, { muted = false, onStatus }) {
    const player = useVideoPlayer(source);
    const report = useEffectEvent(onStatus);

    // On iOS the default mode makes even a silent picture stop another app's sound.
    useLayoutEffect(() => void Object.assign(player, { muted, audioMixingMode: 'auto' }), [player, muted]);

    // A layout effect, because the library lets go of the player in an ordinary one.
    useLayoutEffect(() => {
        let started = false;
        function follow({ status }) {
            report(status);
            if (status !== 'readyToPlay' || started) return;
            started = true;
            player.play();
        }
        const listener = player.addListener('statusChange', follow);
        // A file on the phone can be ready before anyone listens.
        if (player.status !== 'idle') follow(player);
        return () => {
            listener.remove();
            player.replace(null, true);
        };
    }, [player]);

    return player;
}
