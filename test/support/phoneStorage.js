/** All that the browser's stand-in for a phone keeps: stored `values` by key, and the names of its `files`. */
export const readPhoneStorage = (page) =>
    page.evaluate(async () => {
        const { caches, localStorage } = globalThis;
        const folders = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
        return { values: { ...localStorage }, files: folders.flat().map(({ url }) => decodeURIComponent(url)) };
    });

export const untilSaved = (page, text) =>
    page.waitForFunction((words) => Object.values(globalThis.localStorage).join().includes(words), text);
