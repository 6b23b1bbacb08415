import { InjectedFault } from './weather.js';
import { PROVIDER_LIMIT_MS } from '../../../functions/services/providers.js';
import { SECOND_MS } from '../../../functions/shared/time.js';

const SLUGGISH_ANSWER_SEC = [6, 25, 60, 600];

/** Auth, SMS, push and the media store, with what each holds. `events` hears each message as it is "tried" and "sent". */
export function createProviders({ dice, time, weather, events, note }) {
    const [sent, media, uids, refusedLate] = [[], new Map(), new Set(), new Set()];

    const flaky =
        (name, act) =>
        async (...values) => {
            await time.sleep(weather.delayMs('providerSlow', name, 3 * PROVIDER_LIMIT_MS));
            if (weather.holds('providerDown', name) || weather.strikes('providerRefuses', name)) {
                throw new InjectedFault();
            }
            act(...values);
        };

    /**
     * A crash can lose a refusal that comes late, and the outbox stops after two tries whose end it does not know. Nothing
     * could get through a gateway that lost both, so this one refuses a message late only once.
     */
    function mayRefuse({ idempotencyKey, askedAt }) {
        if (time.now() - askedAt < PROVIDER_LIMIT_MS) return true;
        const isFirst = !refusedLate.has(idempotencyKey);
        refusedLate.add(idempotencyKey);
        return isFirst;
    }

    /** A gateway that is sluggish sends each message as usual, but for a while answers only after the server's limit. */
    const sender = (channel) => async (message) => {
        events.emit('tried', { ...message, channel });
        const isSluggish = weather.holds('gatewaySluggish', `${channel} gateway`);
        function send() {
            note(`${channel} to ${message.to}`, message.body);
            sent.push({ ...message, channel, at: time.now() });
            events.emit('sent', sent.at(-1));
        }
        await flaky(channel, send)().catch((refusal) => (mayRefuse(message) ? Promise.reject(refusal) : send()));
        if (isSluggish) await time.sleep(dice.pick(SLUGGISH_ANSWER_SEC) * SECOND_MS);
    };

    function put(path, bytes) {
        note('media store takes', path);
        media.set(path, bytes);
    }

    function remove(path) {
        note('media store deletes', path);
        media.delete(path);
    }

    return {
        ...{ sent, media, uids },
        textsTo: (phone) => sent.filter(({ channel, to }) => channel === 'sms' && to === phone),
        sms: { send: sender('sms') },
        push: { send: sender('push') },
        mediaStore: { put: flaky('media', put), delete: flaky('media', remove) },
        auth: {
            getUsers: async () => ({ users: [] }),
            createUser: async () => ({ uid: [...uids.add(dice.id())].at(-1) }),
            deleteUser: flaky('auth', (uid) => uids.delete(uid)),
            createCustomToken: async (uid, claims) => JSON.stringify({ uid, ...claims }),
            verifyIdToken: async (token) => JSON.parse(token),
        },
    };
}
