import { basicAuth, digestAuth, wrongLogin } from './httpAuth.js';
import { callSoap } from './soap.js';
import { MOVE_LIFE_MS } from '../../../../functions/shared/cameras.js';
import { SECOND_MS } from '../../../../functions/shared/time.js';
import { Problem } from '../../../../utils/problemWords.js';
import { reachedThrough } from '../../utils/addresses.js';
import { escapeXml, find, findAll, textAt } from '../../utils/xml.js';
import { request } from '../request.js';

const ONVIF = 'http://www.onvif.org';
const NAMESPACES = { Device: 'ver10/device/wsdl', Media: 'ver10/media/wsdl', PTZ: 'ver20/ptz/wsdl' };
const VELOCITIES = { left: [-0.5, 0], right: [0.5, 0], up: [0, 0.5], down: [0, -0.5] };
const CLOCK_FIELDS = ['Year', 'Month', 'Day', 'Hour', 'Minute', 'Second'];
const CLOCK_NOISE_MS = 3 * SECOND_MS;

const unless = (reason, instead) => (error) => (error.reason === reason ? instead(error) : Promise.reject(error));

/** Pan, tilt and snapshots from the ONVIF device service at `deviceUrl`. `crypto` is `{ digest, getRandomValues }`. */
export function createOnvif(deviceUrl, getLogin, crypto) {
    let aheadMs = 0;
    let session = null;

    const send = (service, call) =>
        callSoap({ url: deviceUrl, namespace: `${ONVIF}/${NAMESPACES[service]}`, aheadMs, ...call }, crypto);

    async function readClock() {
        const ask = (login) => send('Device', { operation: 'GetSystemDateAndTime', login });
        const answer = await ask().catch(unless('wrongLogin', () => getLogin().then(ask)));
        const [year, month, ...rest] = CLOCK_FIELDS.map((field) => Number(textAt(answer, 'UTCDateTime', field)));
        aheadMs = Date.UTC(year, month - 1, ...rest) - Date.now() || 0;
    }

    /** A power cut resets the clock that dates a login. Only then is a refusal retried, since cameras lock users out. */
    async function sendSigned(service, call) {
        const signed = { ...call, login: await getLogin() };
        async function retryOnNewClock(refusal) {
            const wasAheadMs = aheadMs;
            await readClock();
            return Math.abs(aheadMs - wasAheadMs) > CLOCK_NOISE_MS ? send(service, signed) : Promise.reject(refusal);
        }
        return send(service, signed).catch(unless('wrongLogin', retryOnNewClock));
    }

    async function openSession() {
        await readClock();
        const offer = await sendSigned('Device', { operation: 'GetCapabilities', content: '<Category>All</Category>' });
        const [media, ptz] = ['Media', 'PTZ'].map((service) => textAt(offer, service, 'XAddr'));
        const reach = (url) => reachedThrough(deviceUrl, url, media);
        const ask = (service, operation, content) =>
            sendSigned(service, { url: reach(service === 'PTZ' ? ptz : media), operation, content });

        const profiles = media ? findAll(await ask('Media', 'GetProfiles'), 'Profiles') : [];
        const movable = ptz && profiles.find((profile) => find(profile, 'PTZConfiguration'));
        const token = (movable || profiles[0])?.attributes.token;
        if (!token) throw new Problem('badAnswer', { message: 'The camera offers no ONVIF Profile S video.' });
        const profile = `<ProfileToken>${escapeXml(token)}</ProfileToken>`;
        return {
            moves: Boolean(movable),
            reach,
            ask: (service, name, rest = '') => ask(service, name, profile + rest),
        };
    }

    const reconnect = () => void (session = null);

    function connect() {
        if (!session) (session = openSession()).catch(reconnect);
        return session;
    }

    async function snapshot() {
        const { ask, reach } = await connect();
        const url = reach(textAt(await ask('Media', 'GetSnapshotUri'), 'Uri'));
        const { status, headers } = await request(url, { headOnly: true });
        if (status !== 401) return { uri: url };
        const login = await getLogin();
        if (!login) throw wrongLogin('camera');
        const digested = await digestAuth(headers.get('www-authenticate'), { method: 'GET', url, login }, crypto);
        return { uri: url, headers: { Authorization: digested ?? basicAuth(login) } };
    }

    async function isPicture({ uri, headers }) {
        const answer = await request(uri, { headers, headOnly: true });
        return answer.ok && /^image\//i.test(answer.headers.get('content-type'));
    }

    return {
        reconnect,
        snapshot,

        /** Many cameras name a snapshot address that gives no picture, so one is tried. */
        survey: async () => ({
            moves: (await connect()).moves,
            snapshots: await snapshot()
                .then(isPicture)
                .catch(() => false),
        }),

        async move(direction) {
            const [x, y] = VELOCITIES[direction];
            const velocity = `<Velocity><PanTilt xmlns="${ONVIF}/ver10/schema" x="${x}" y="${y}"/></Velocity>`;
            const timeout = `<Timeout>PT${MOVE_LIFE_MS / SECOND_MS}S</Timeout>`;
            await (await connect()).ask('PTZ', 'ContinuousMove', velocity + timeout);
        },

        stop: async () => void (await (await connect()).ask('PTZ', 'Stop', '<PanTilt>true</PanTilt>')),
    };
}
