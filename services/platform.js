/**
 * What the entry point handed to `start`. It lives in a module because a background task has no component tree.
 * Its members are `backend`, `logger`, `push`, `mediaStore` and each of those in `phoneServices.js`.
 */
export const platform = {};

export function provide(services) {
    Object.assign(platform, services);
}
