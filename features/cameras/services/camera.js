import { protocolCamera } from './protocolCamera.js';
import { loginsFor } from './recorder/logins.js';
import { recorderCamera } from './recorder/recorderCamera.js';

/**
 * The one interface through which screens use a camera. A source is a `{ uri, headers }`, and one that has `onFetched`
 * is told how many bytes it took. Every camera has:
 *
 * - `can`: which of the operations below it offers. Screens hide the rest and never call for them
 * - `views`: `['main']`, or `['front', 'cabin']`
 * - `lagMs`: how far behind its live picture starts, for when its playlist gives no times
 * - `reconnect()`: makes the next call find the camera afresh
 * - `now()`: the time by the clock that dates its recordings
 * - `live(view)`: the `source` to play, that of the `playlist` that lists its segments, and how far its clock is
 *   `aheadMs`. It may add `renewInMs`, and the `route` and `direct` of its link (see `cameraLink.js`). With those it also
 *   has `connect()`, which finds the route ahead of time and gives it, and `isStillLocal()`
 *
 * | With `can` | It also has |
 * | --- | --- |
 * | `snapshot` | `snapshot(view, at)`: the source of a picture of that moment, or of the present |
 * | `replay` | `recordings(view, span)`, and `recordingNow()`: the time, unless it is known not to be recording |
 * | | `clip(view, span)`: a `source`, the part of the `span` that it holds, and whether it `streams` as it arrives |
 * | `thumbnail` | `thumbnail(view, at)`, the source of a picture from a recording |
 * | `move` | `move(direction)`, which must end by itself within a second, and `stop()` |
 * | `talk` | `talk({ talkId, rate, bytes })` |
 *
 * All calls but `reconnect` are async, and fail with a `Problem`. Staff `onlyWatch`, so they can only take a snapshot.
 */
export function cameraFor(device, { onlyWatch = false } = {}) {
    const camera = device.recorder ? recorderCamera(device.recorder, () => loginsFor(device)) : protocolCamera(device);
    return onlyWatch ? { ...camera, can: { snapshot: camera.can.snapshot } } : camera;
}
