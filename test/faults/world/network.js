import { MINUTE_MS } from '../../../functions/shared/time.js';
import { withTimeLimit } from '../../../functions/shared/timeLimit.js';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/**
 * Gives `request({ name, body, limitMs }, handle)`, which carries `body` to `handle(server, body)` and the answer back.
 * A request may land long after its sender gave up. `events` hears each "reply" `(result, cause)` as it leaves.
 */
export const createNetwork =
    ({ time, weather, cloud, events, note }) =>
    ({ name, body, limitMs }, handle) => {
        async function carry(resolve, reject) {
            const cause = { name, body: overTheWire(body) };
            await time.sleep(weather.delayMs('requestLate', name, MINUTE_MS));
            note(`from ${name}`, cause.body);
            const { result, error } = await cloud.run(cause, (server) => handle(server, cause.body));
            note(`to ${name}`, result ?? error.reason ?? error.name);
            if (result) events.emit('reply', result, cause);

            if (weather.strikes('replyLost', name)) return;
            await time.sleep(weather.delayMs('replyLate', name, limitMs));
            if (result) resolve(overTheWire(result));
            else reject(error);
        }

        const answer = new Promise((resolve, reject) => {
            if (weather.holds('networkDown', name) || weather.strikes('requestLost', name)) return;
            carry(resolve, reject);
            if (weather.strikes('requestRepeated', name)) carry(resolve, reject);
        });
        return withTimeLimit(answer, limitMs);
    };
