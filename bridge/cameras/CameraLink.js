import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { findCameras } from './findCameras.js';
import { IpCamera } from './IpCamera.js';
import { MAX_IP_CAMERAS } from '../../functions/shared/ipCameras.js';
import { failure } from '../rtsp/ffmpeg.js';
import { VideoStore } from '../rtsp/VideoStore.js';

// Cheap cameras share serial numbers, so a camera is known by where it is.
const placesOf = ({ url, onvif }) => [
    url,
    ...(onvif ? [`${new URL(url).hostname}:${onvif.port} ${onvif.source}`] : []),
];

/**
 * The IP cameras that the bridge has been given. Its `file` holds each one's settings by id, and is the only place where
 * their passwords are kept. `network` is described in `homeNetwork.js`, and `recordings` is `{ folder, budgetBytes }`.
 */
export class CameraLink extends EventEmitter {
    // A home with no camera needs no ffmpeg, so its absence is told only to whoever adds one.
    isReady = true;
    hasListed = true;

    #file;

    constructor({ file, network, recordings, log }) {
        super();
        Object.assign(this, { network, log, store: new VideoStore(recordings) });
        this.#file = file;
        this.devices = Object.entries(file.data).map(([id, settings]) => new IpCamera(id, settings, this));
    }

    async start() {
        this.emit('change');
    }

    async stop() {
        await Promise.all(this.devices.map((camera) => camera.close()));
    }

    /** Looking for a camera that is already here gives it the new password. */
    async search(details, signal) {
        const working = this.devices.filter(({ isReachable }) => isReachable);
        const home = { network: this.network, workingHosts: working.map(({ host }) => host) };
        const { cameras, error } = await findCameras(details, home, signal);
        const kept = cameras.map((settings) => this.#keep(settings));
        await this.#file.save();
        this.emit('change');

        const news = kept.filter((camera) => !working.includes(camera));
        if (kept.includes(null)) throw failure('tooMany', 'There are too many cameras.');
        if (error && kept.length === 0) throw error;
        // An NVR lists its empty channels too, so only what its owner can mend counts as a failure.
        const reason = { notH264: 'someNotH264', wrongLogin: 'someWrongLogin' }[error?.reason];
        if (reason) throw failure(reason, error.message);
        if (error) this.log('trying one of the cameras', error);
        if (kept.length > 0 && news.length === 0) throw failure('nothingNew', 'Each camera was already added.');
        return news.map(({ id }) => id);
    }

    async release(id) {
        this.devices = this.devices.filter((camera) => camera.id !== id);
        delete this.#file.data[id];
        this.emit('change');
        await Promise.all([this.#file.save(), this.store.erase(id)]);
    }

    /** After a power cut, a router may give a camera another address. */
    async lookFor(camera) {
        const { url, onvif } = camera.settings;
        if (!onvif?.urn) return;
        try {
            const [found, twin] = (await this.network.discover()).filter(({ urn }) => urn === onvif.urn);
            // Cheap cameras can announce the same name, and one must not be shown as another.
            const isTaken = ({ host, isReachable, settings }) =>
                isReachable && host === found.host && settings.onvif?.source === onvif.source;
            if (!found || twin || found.host === camera.host || this.devices.some(isTaken)) return;
            camera.change({ url: url.replace(camera.host, found.host) });
            await this.#file.save();
        } catch (error) {
            this.log(`looking for ${camera.name}`, error);
        }
    }

    #keep(found) {
        const known = this.devices.find(({ settings }) =>
            placesOf(settings).some((one) => placesOf(found).includes(one)),
        );
        if (known) {
            known.change({ ...found, onvif: found.onvif ?? known.settings.onvif });
            return known;
        }
        if (this.devices.length >= MAX_IP_CAMERAS) return null;
        const id = randomBytes(8).toString('hex');
        const name = found.channel ? `Channel ${found.channel}` : `Camera ${this.devices.length + 1}`;
        this.devices.push(new IpCamera(id, (this.#file.data[id] = { ...found, name }), this));
        return this.devices.at(-1);
    }
}
