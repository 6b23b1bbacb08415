import { once } from 'node:events';
import { request } from 'node:https';

import { globalHttpsAgent } from 'request-filtering-agent';

import { MAX_BODY_BYTES } from './http.js';
import { PROVIDER_LIMIT_MS } from './providers.js';

async function textOf(response) {
    let text = '';
    for await (const part of response.setEncoding('utf8')) {
        text += part;
        if (text.length > MAX_BODY_BYTES) throw new RangeError('The reply is too large.');
    }
    return text;
}

/** An HTTPS client that gives `{ status, text }` and follows no redirect. `agent` decides where it may connect. */
export const outboundThrough =
    (agent) =>
    async (url, { method, headers, body } = {}) => {
        const call = request(url, { agent, method, headers, signal: AbortSignal.timeout(PROVIDER_LIMIT_MS) });
        const [response] = await once(call.end(body), 'response');
        // From here on, reading the response throws whatever goes wrong.
        call.on('error', (error) => response.destroy(error));
        return { status: response.statusCode, text: await textOf(response) };
    };

/** For addresses that users type. The agent checks the very address that it connects to, so DNS cannot trick it. */
export const publicOutbound = outboundThrough(globalHttpsAgent);
