/**
 * Turns what an owner typed into cameras whose video has really arrived. Each is described by the settings that
 * `CameraLink` stores:
 *
 * - `model`, and the `channel` number if it is one of several in an NVR
 * - `user` and `password`
 * - `url`: its RTSP address without them, and whether to take it `withSound`
 * - `onvif`: null, or `{ port, path, urn, source, sourceNames, turningProfile }`. `urn` is how it announces itself on the
 *   network, and `source` and `sourceNames` are how its profiles and its events name this channel
 */
import { OnvifDevice } from '../onvif/OnvifDevice.js';
import { capture, failure } from '../rtsp/ffmpeg.js';

// Nobody could be recognised in a smaller picture.
const LEAST_PIXELS = 320 * 180;
// For a stream that does not give its rate.
const PIXELS_PER_KBPS = 600;
const CHANNELS_AT_ONCE = 4;
// When several things went wrong, the owner is told the one that is nearest to success.
const REASONS = ['noFfmpeg', 'notH264', 'wrongLogin', 'noStream', 'noVideo', 'refused', 'notOnvif', 'unreachable'];

const mostTelling = (errors) =>
    REASONS.map((reason) => errors.find((error) => error.reason === reason)).find(Boolean) ?? errors[0];

export function urlWithLogin({ url, user, password }) {
    const login = user ? `${encodeURIComponent(user)}:${encodeURIComponent(password)}@` : '';
    return `rtsp://${login}${url.slice('rtsp://'.length)}`;
}

/**
 * The lightest H.264 stream comes first, since the household pays for each relayed byte twice: at home and on the phone.
 * Other kinds follow, because cameras mislabel them.
 */
export function inOrderOfChoice(profiles) {
    const isTiny = ({ pixels }) => pixels < LEAST_PIXELS;
    const kbpsOf = ({ kbps, pixels }) => kbps ?? pixels / PIXELS_PER_KBPS;
    return profiles.toSorted(
        (one, other) =>
            other.isH264 - one.isH264 ||
            isTiny(one) - isTiny(other) ||
            kbpsOf(one) - kbpsOf(other) ||
            one.pixels - other.pixels,
    );
}

/** A camera with no microphone may still offer sound, and ffmpeg would wait for that for ever. */
async function tryStream(stream, signal, withSound = true) {
    const video = capture({ url: urlWithLogin(stream), withSound }, signal);
    try {
        await video.next();
        await video.return();
        return { ...stream, withSound };
    } catch (error) {
        if (withSound && error.reason === 'noVideo' && !signal.aborted) return tryStream(stream, signal, false);
        throw error;
    }
}

/** Gives the first of `attempts` to succeed. A refused password ends them, since cameras lock after a few. */
async function firstToWork(attempts) {
    const errors = [];
    for (const attempt of attempts) {
        try {
            return await attempt();
        } catch (error) {
            errors.push(error);
            if (error.reason === 'wrongLogin') break;
        }
    }
    throw mostTelling(errors);
}

/** Gives `{ cameras, errors }` from `work` on each item, which gives the same or throws. */
async function gather(items, work) {
    const outcomes = [];
    for (let start = 0; start < items.length; start += CHANNELS_AT_ONCE) {
        const some = items.slice(start, start + CHANNELS_AT_ONCE);
        outcomes.push(...(await Promise.all(some.map((item) => work(item).catch((error) => ({ errors: [error] }))))));
    }
    return {
        cameras: outcomes.flatMap(({ cameras = [] }) => cameras),
        errors: outcomes.flatMap(({ errors = [] }) => errors),
    };
}

async function connectToAny(places, login) {
    const connect = async (place) => ({ ...place, device: await OnvifDevice.connect({ ...place, ...login }) });
    return Promise.any(places.map(connect)).catch(({ errors }) => {
        throw mostTelling(errors) ?? failure('unreachable', 'No port was given.');
    });
}

/** `places` are where one device may be answering. */
async function channelsAt(places, login, signal) {
    const { device, host, port, path, urn = null } = await connectToAny(places, login);
    const [maker, channels] = [await device.model(), await device.channels()];
    if (channels.length === 0) throw failure('noStream', `${host} offers no video.`);

    return gather(channels, async (profiles) => {
        const attemptAt = (profile) => async () =>
            tryStream({ url: await device.streamUrl(profile.token), ...login }, signal);
        const stream = await firstToWork(inOrderOfChoice(profiles).map(attemptAt));
        const channel = channels.length > 1 ? channels.indexOf(profiles) + 1 : null;
        const onvif = {
            ...{ port, path, urn, source: profiles[0].source },
            sourceNames: channel && profiles.flatMap(({ sourceNames }) => sourceNames),
            turningProfile: profiles.find(({ turns }) => turns)?.token ?? null,
        };
        return { cameras: [{ ...stream, model: maker || `IP camera at ${host}`, channel, onvif }] };
    });
}

/** A camera that already works may have another password, so its refusal is no news. */
async function lookEverywhere(login, { network, workingHosts }, signal) {
    const ask = (place) =>
        channelsAt([place], login, signal).catch((error) => ({
            errors: workingHosts.includes(place.host) ? [] : [error],
        }));
    return gather(await network.discover(), ask);
}

async function lookAt(address, login, network, signal) {
    const { protocol, hostname: host, port, pathname } = new URL(address);
    if (!network.reaches(host, port)) throw failure('unreachable', `${host} is not on this network.`);
    if (protocol === 'rtsp:') {
        const stream = await tryStream({ url: address, ...login }, signal);
        return { cameras: [{ ...stream, model: `IP camera at ${host}`, channel: null, onvif: null }], errors: [] };
    }
    // A URL drops a port of 80, which is the first of the usual ones.
    const announced = (await network.discover(host)).filter(
        (one) => one.host === host && [0, one.port].includes(Number(port)),
    );
    const path = pathname.includes('onvif') ? pathname : undefined;
    const guesses = (port ? [Number(port)] : network.usualPorts).map((each) => ({ host, port: each, path }));
    return channelsAt(announced.length > 0 ? announced : guesses, login, signal);
}

/** Gives the `cameras` that work, and the `error` that best explains any that do not. */
export async function findCameras({ address, user, password }, home, signal) {
    const login = { user, password };
    const { cameras, errors } = await (address
        ? lookAt(address, login, home.network, signal)
        : lookEverywhere(login, home, signal));
    return { cameras, error: mostTelling(errors) };
}
