import { protocolCamera } from './protocolCamera.js';
import { loginsFor } from './recorder/logins.js';
import { recorderCamera } from './recorder/recorderCamera.js';

/**
 * The one interface through which screens use a camera. A source is a `{ uri, headers }`. Every camera has:
 *
 * - `can`: which of the operations below it offers. Screens hide the rest and never call for them
 * - `views`: `['main']`, or `['front', 'cabin']`
 * - `lagMs`: how far behind its live picture runs
 * - `reconnect()`: makes the next call find the camera afresh
 * - `now()`: the time by the clock that dates its recordings
 * - `live(view)`: the `source` to play, that of the `playlist` that lists its segments, and perhaps `renewInMs`. With
 *   that it also has `connect()`, which fetches a token ahead of time
 *
 * | With `can` | It also has |
 * | --- | --- |
 * | `snapshot` | `snapshot(view)`, a source |
 * | `replay` | `recordings(view, span)`, and `clip(view, span)`: a `source` and the part of the `span` that it holds |
 * | | `recordingNow()`: the time, unless it is known not to be recording |
 * | `thumbnail` | `thumbnail(view, at)`, the source of a picture from a recording |
 * | `streamClips` | Clips that play as they arrive. Others are downloaded first |
 * | `move` | `move(direction)`, which must end by itself within a second, and `stop()` |
 * | `talk` | `talk({ talkId, rate, bytes })` |
 *
 * All calls but `reconnect` are async, and fail with a `Problem`.
 */
export const cameraFor = (device) =>
    device.recorder ? recorderCamera(device.recorder, () => loginsFor(device)) : protocolCamera(device);
