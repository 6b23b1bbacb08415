import { never } from './weather.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { withTimeLimit } from '../../../functions/shared/timeLimit.js';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/**
 * Gives `request({ name, body, limitMs }, handle)`, which carries `body` to `handle(server, body)` and the answer back.
 * A request may land long after its sender gave up. `events` hears each "request" `(cause, handle)` as it lands, and
 * each "reply" `(result, cause)` as it leaves.
 */
export function createNetwork({ time, weather, cloud, events, note }) {
    let switchedOff = false;
    events.once('switchOff', () => (switchedOff = true));

    async function carry({ name, body, limitMs }, handle, { resolve, reject }) {
        const cause = { name, body: overTheWire(body) };
        await time.sleep(weather.delayMs('requestLate', name, MINUTE_MS));
        cause.landedAt = time.now();
        note(`from ${name}`, cause.body);
        events.emit('request', cause, handle);
        const { result, error } = await cloud.run(cause, (server) => handle(server, cause.body));
        note(`to ${name}`, result ?? error.reason ?? error.name);
        if (result) events.emit('reply', result, cause);

        if (weather.strikes('replyLost', name)) return;
        await time.sleep(weather.delayMs('replyLate', name, limitMs));
        if (result) resolve(overTheWire(result));
        else reject(error);
    }

    return (request, handle) => {
        if (switchedOff) return never();
        const answer = new Promise((resolve, reject) => {
            if (weather.holds('networkDown', request.name) || weather.strikes('requestLost', request.name)) return;
            carry(request, handle, { resolve, reject });
            if (weather.strikes('requestRepeated', request.name)) carry(request, handle, { resolve, reject });
        });
        return withTimeLimit(answer, request.limitMs);
    };
}
