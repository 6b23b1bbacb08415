import onvif from 'onvif';

import { LAGOS_OFFSET_MS, SECOND_MS } from '../../functions/shared/time.js';
import { withTimeLimit } from '../../functions/shared/timeLimit.js';

const ANSWER_LIMIT_MS = 6 * SECOND_MS;
// The library asks a camera to hold a request for events for a minute.
const EVENTS_LIMIT_MS = 90 * SECOND_MS;
const REFUSED_LOGIN = /not ?authori[sz]ed|unauthori[sz]ed|FailedAuthentication|Digest authentication/i;

export const asList = (oneOrMany) => [oneOrMany ?? []].flat();

function reasonFor(error, { xml = '', status }) {
    const isSoap = /:?Envelope\b/.test(xml);
    if (status === 401 || REFUSED_LOGIN.test(error.message + (isSoap ? xml : ''))) return 'wrongLogin';
    if (isSoap) return 'refused';
    return status ? 'notOnvif' : 'unreachable';
}

function describeProfile({ $, videoSourceConfiguration: source, videoEncoderConfiguration: video, PTZConfiguration }) {
    return {
        token: String($.token),
        source: String(source.sourceToken),
        sourceNames: [source.sourceToken, source.$?.token].map(String),
        isH264: /264/.test(video.encoding),
        pixels: video.resolution?.width * video.resolution?.height || 0,
        kbps: video.rateControl?.bitrateLimit || null,
        turns: Boolean(PTZConfiguration),
    };
}

/** A camera or an NVR that speaks ONVIF. A failure's `reason` is "wrongLogin", "refused", "notOnvif" or "unreachable". */
export class OnvifDevice {
    #cam;
    // The latest reply is kept here, because the library leaves its status and text out of some failures.
    #reply = {};

    /** Connect again after any failure, since a power cut resets the camera's clock. */
    static async connect({ host, port, path, user, password }) {
        const device = new OnvifDevice();
        device.#cam = new onvif.Cam({
            ...{ hostname: host, port, path, username: user, password },
            ...{ timeout: ANSWER_LIMIT_MS, preserveAddress: true, autoconnect: false },
        });
        device.#cam.on('rawResponse', (xml, status) => {
            device.#reply = { xml, status };
            queueMicrotask(() => (device.#reply = {}));
        });
        await device.#signIn();
        return device;
    }

    /** Calls one of the library's methods. */
    ask(method, ...values) {
        const answer = new Promise((resolve, reject) => {
            this.#cam[method](...values, (error, result, xml) => {
                if (!error) return resolve({ result, xml });
                reject(Object.assign(new Error(error.message), { reason: reasonFor(error, this.#reply) }));
            });
        });
        // The library never calls back when a reply is cut off.
        return withTimeLimit(answer, method === 'pullMessages' ? EVENTS_LIMIT_MS : 2 * ANSWER_LIMIT_MS);
    }

    /** Gives undefined if the device answers that it cannot do that. */
    askIfAble(method, ...values) {
        return this.ask(method, ...values).catch((error) => {
            if (error.reason !== 'refused') throw error;
        });
    }

    async model() {
        const { manufacturer, model } = (await this.askIfAble('getDeviceInformation'))?.result ?? {};
        return [manufacturer, model].filter(Boolean).join(' ');
    }

    /** One list of profiles for each lens of a camera, or each channel of an NVR. */
    async channels() {
        let answer = await this.askIfAble('getProfiles');
        if (!answer) {
            // Some cameras list the newer media service and then refuse it.
            this.#cam.media2Support = false;
            answer = await this.ask('getProfiles');
        }
        const profiles = answer.result
            .filter((profile) => profile.videoSourceConfiguration && profile.videoEncoderConfiguration)
            .map(describeProfile)
            .map((profile) => ({ ...profile, turns: profile.turns && Boolean(this.#cam.uri.ptz) }));
        const sources = new Set(profiles.map(({ source }) => source));
        return [...sources].map((source) => profiles.filter((profile) => profile.source === source));
    }

    /** The RTSP address of a profile. It is on the host that was asked, whatever the device says, and has no login. */
    async streamUrl(profileToken) {
        const { result } = await this.ask('getStreamUri', { protocol: 'RTSP', profileToken });
        const { port, pathname, search } = new URL(result.uri);
        return `rtsp://${this.#cam.hostname}${port && `:${port}`}${pathname}${search}`;
    }

    /**
     * Gives the times that the camera's clock may be showing, likeliest first. A camera accepts a login only if it is
     * dated by that clock.
     */
    async #possibleTimes() {
        const answer = await this.ask('getSystemDateAndTime').catch((error) => {
            if (!['refused', 'wrongLogin'].includes(error.reason)) throw error;
        });
        const told = Number(answer?.result);
        if (Number.isNaN(told)) return [Date.now()];
        const isLocal = !answer.xml.includes('UTCDateTime') && answer.xml.includes('LocalDateTime');
        return isLocal ? [told - LAGOS_OFFSET_MS, told, Date.now()] : [told];
    }

    /**
     * Tries the login with each possible time. The library's own `connect` is not used, because it gives up on a camera
     * that will not tell the time, and hides a refused password.
     */
    async #signIn() {
        const shifts = (await this.#possibleTimes()).map((time) => time - process.uptime() * SECOND_MS);
        for (const [index, timeShift] of shifts.entries()) {
            this.#cam.timeShift = timeShift;
            try {
                if (!(await this.askIfAble('getServices', false))) await this.ask('getCapabilities');
                // Many cameras list their services to anybody, so the login is proved by something that needs it.
                return await this.askIfAble('getDeviceInformation');
            } catch (error) {
                if (error.reason !== 'wrongLogin' || index === shifts.length - 1) throw error;
            }
        }
    }
}
