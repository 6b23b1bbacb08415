import { InjectedFault } from './weather.js';
import { PROVIDER_LIMIT_MS } from '../../../functions/services/providers.js';

/** Auth, SMS, push and the media store, with what each holds. `events` hears each message as it is "sent". */
export function createProviders({ dice, time, weather, events, note }) {
    const [sent, media, uids] = [[], new Map(), new Set()];

    const flaky =
        (name, act) =>
        async (...values) => {
            await time.sleep(weather.delayMs('providerSlow', name, 3 * PROVIDER_LIMIT_MS));
            if (weather.holds('providerDown', name) || weather.strikes('providerRefuses', name)) {
                throw new InjectedFault();
            }
            act(...values);
        };

    const sender = (channel) =>
        flaky(channel, (message) => {
            note(`${channel} to ${message.to}`, message.body);
            sent.push({ ...message, channel, at: time.now() });
            events.emit('sent', sent.at(-1));
        });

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
