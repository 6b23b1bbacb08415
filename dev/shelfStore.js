/** A MediaStore on the workbench at `workbenchUrl`. The app's stand-in and the server's both reach its bytes. */
export function createShelfStore(workbenchUrl) {
    const send = (method) => async (path, body) => {
        const headers = { 'Content-Type': 'application/octet-stream' };
        const response = await fetch(`${workbenchUrl}/api/media/files/${path}`, { method, headers, body });
        if (!response.ok) throw new Error(`The media store answered ${response.status}.`);
        return new Uint8Array(await response.arrayBuffer());
    };
    return { put: send('PUT'), get: (path) => send('GET')(path), delete: (path) => send('DELETE')(path) };
}
