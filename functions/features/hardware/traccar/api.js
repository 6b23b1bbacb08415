import { logFailure } from '../../../services/log.js';

/**
 * Calls the REST API of the owner's Traccar, and gives its `{ status, text }`. The status is null if it gave no answer.
 * Never call it inside a transaction, whose work can run twice.
 */
export async function callTraccar(server, { url, token }, path, body) {
    try {
        return await server.outbound(`${url}/api/${path}`, {
            method: body ? 'POST' : 'GET',
            headers: {
                Authorization: `Bearer ${token}`,
                Accept: 'application/json',
                'Content-Type': 'application/json',
            },
            body: JSON.stringify(body),
        });
    } catch ({ name, code, message, stack }) {
        // The owner typed the website's name, so it stays out of the log.
        logFailure('call to Traccar')({ name, code, stack, message: message.replaceAll(new URL(url).hostname, '…') });
        return { status: null };
    }
}

// Without `noQueue`, Traccar keeps a command for an offline tracker. Only a restore may wait like that.
export const COMMANDS = {
    cut: { type: 'engineStop', attributes: { noQueue: true } },
    restore: { type: 'engineResume', attributes: {} },
    report: { type: 'positionSingle', attributes: { noQueue: true } },
};
