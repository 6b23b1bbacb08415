/**
 * What the entry point handed to `start`. It lives in a module because a background task has no component tree.
 * `docs/architecture.md` lists the members.
 */
export const platform = {};

export function provide(services) {
    Object.assign(platform, services);
}
