/**
 * The one interface through which screens use a camera. Every camera has:
 *
 * - `can`: which of `snapshot`, `replay`, `move` and `talk` it offers. Screens hide the rest and never call for them
 * - `views`: `['main']`, or `['front', 'cabin']`
 * - `connect()`: does ahead of time whatever makes the next call quick
 * - `reconnect()`: makes the next call find the camera afresh
 * - `now()`: the time by its own clock
 * - `live(view)`: `{ source, renewInMs }`, for expo-video. `renewInMs` is optional
 *
 * | With `can` | It also has |
 * | --- | --- |
 * | `snapshot` | `snapshotUrl(view, at)`. `at` is a time in a recording; without it, the present |
 * | `replay`, which needs `snapshot` | `recordings(view, { from, to })`, `clipUrl(view, { from, to })` |
 * | `move` | `move(direction)`, which must end by itself within a second, and `stop()` |
 * | `talk` | `talk({ talkId, rate, bytes })` |
 *
 * All calls but `reconnect` are async, and fail with a `Problem`.
 */
export { protocolCamera as cameraFor } from './protocolCamera.js';
