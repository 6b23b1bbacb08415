// Files live in the browser's Cache Storage, which outlasts a reload.
const FOLDER = 'maigadi-files';
const TYPES = { csv: 'text/csv', jpg: 'image/jpeg', m4a: 'audio/mp4', mp4: 'video/mp4', webm: 'audio/webm' };

const objectUrls = new Map();
const keyOf = (path) => `/${encodeURIComponent(path)}`;

async function blobAt(path) {
    const stored = await (await caches.open(FOLDER)).match(keyOf(path));
    if (!stored) throw new Error(`No such file: ${path}`);
    return stored.blob();
}

function forgetUrl(path) {
    URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
}

export const files = {
    async write(path, bytes) {
        const blob = new Blob([bytes], { type: TYPES[path.split('.').pop()] });
        await (await caches.open(FOLDER)).put(keyOf(path), new Response(blob));
        forgetUrl(path);
        return blob.size;
    },
    async writeInPieces(path, produce) {
        const pieces = [];
        await files.remove(path);
        await produce((bytes) => pieces.push(new Blob([bytes])));
        return files.write(path, new Blob(pieces));
    },
    async download(path, url, { signal, onProgress } = {}) {
        const response = await fetch(url, { signal });
        if (!response.ok) throw new Error(`The download's response has status ${response.status}`);
        const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
        const chunks = [];
        let bytesWritten = 0;
        const collect = (chunk) => {
            chunks.push(chunk);
            bytesWritten += chunk.length;
            onProgress?.({ bytesWritten, totalBytes });
        };
        await response.body.pipeTo(new WritableStream({ write: collect }));
        return files.write(path, new Blob(chunks));
    },
    adopt: (path, uri) => files.download(path, uri).finally(() => URL.revokeObjectURL(uri)),
    read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
    async uri(path) {
        if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(await blobAt(path)));
        return objectUrls.get(path);
    },
    async remove(path) {
        await (await caches.open(FOLDER)).delete(keyOf(path));
        forgetUrl(path);
    },
    /** A desktop has no share sheet, so the file is downloaded. */
    async share(path) {
        const link = { href: await files.uri(path), download: path.split('/').pop() };
        Object.assign(document.createElement('a'), link).click();
    },
    async clearFolder(folder) {
        const paths = (await (await caches.open(FOLDER)).keys()).map(({ url }) =>
            decodeURIComponent(url.split('/').pop()),
        );
        await Promise.all(paths.filter((path) => path.startsWith(`${folder}/`)).map(files.remove));
    },
    async clear() {
        await caches.delete(FOLDER);
        [...objectUrls.keys()].forEach(forgetUrl);
    },
    async freeBytes() {
        const { quota, usage } = await navigator.storage.estimate();
        return quota - usage;
    },
};
