import { listRecordings } from './memoryCard.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import {
    clipOf,
    firstLiveSecond,
    fragmentOf,
    headerOf,
    liveSegmentsOf,
    secondOf,
    stillOf,
} from '../../footage/reel.js';

/** The pictures of a simulated `camera`, as the source that `CameraEndpoint` takes. */
export function footageSource(camera) {
    const firstSecond = firstLiveSecond(Date.now());
    const sceneIn = (view, second) => camera.sceneAt(view, (second + 1) * SECOND_MS);
    return {
        kind: camera.kind,
        capabilities: camera.capabilities,

        /** A frozen camera goes on offering its last seconds, as one does whose encoder has hung. */
        segments: (view) => liveSegmentsOf((second) => sceneIn(view, second), camera.frozenAt ?? Date.now()),
        header: (view) => headerOf(camera.sceneAt(view, Date.now())),
        segment(view, second) {
            if (second < firstSecond || second >= secondOf(Date.now())) return null;
            Object.assign(camera.served, { seconds: camera.served.seconds + 1, view });
            return fragmentOf(sceneIn(view, second), second, firstSecond);
        },
        snapshot: (view, at = Date.now()) => (camera.faults.losesPictures ? null : stillOf(camera.sceneAt(view, at))),
        recordings: (_view, span) => listRecordings(camera, span, Date.now()),
        clip: (view, { from, to }) =>
            clipOf((second) => sceneIn(view, second), secondOf(from), Math.ceil(to / SECOND_MS) - secondOf(from)),
        move: (direction) => camera.motor.move(direction, Date.now()),
        stop: () => camera.faults.losesStops || camera.motor.stop(Date.now()),
        talk: (press, samples) => camera.speaker.hear(press, samples),
    };
}
