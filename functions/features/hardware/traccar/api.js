/** Calls the REST API of the owner's Traccar. Never call it inside a transaction, whose work can run twice. */
export function callTraccar(server, { url, token }, path, body) {
    return server.outbound(`${url}/api/${path}`, {
        method: body ? 'POST' : 'GET',
        headers: { Authorization: `Bearer ${token}`, Accept: 'application/json', 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
    });
}

// Without `noQueue`, Traccar keeps a command for an offline tracker. Only a restore may wait like that.
export const COMMANDS = {
    cut: { type: 'engineStop', attributes: { noQueue: true } },
    restore: { type: 'engineResume', attributes: {} },
    report: { type: 'positionSingle', attributes: { noQueue: true } },
};
