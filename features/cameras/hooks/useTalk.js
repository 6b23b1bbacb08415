import { useEffect, useEffectEvent, useState } from 'react';

import { newId } from '../../../services/ids.js';
import { platform } from '../../../services/platform.js';
import { startTalk } from '../services/talk.js';

/** Hold-to-speak. `state` is "idle", "starting", or "heard" while the camera is taking the sound. */
export function useTalk(camera, onError) {
    const [state, setState] = useState('idle');
    const held = state !== 'idle';
    const fail = useEffectEvent((error) => {
        setState('idle');
        onError(error);
    });

    useEffect(() => {
        if (!held) return;
        return startTalk({
            camera,
            microphone: platform.microphone,
            talkId: newId(),
            onHeard: (heard) => setState((current) => (current === 'idle' ? current : heard ? 'heard' : 'starting')),
            onError: (error) => fail(error),
        });
    }, [camera, held]);

    return { state, held, hold: () => setState('starting'), release: () => setState('idle') };
}
