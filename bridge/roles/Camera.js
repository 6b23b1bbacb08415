import { createServer } from 'node:http';

import { RECENT_MS } from '../../functions/shared/cameraRequests.js';
import { SECOND_MS } from '../../functions/shared/time.js';
import { timelineOf } from '../cameras/timeline.js';
import { CameraEndpoint } from '../protocol/camera/CameraEndpoint.js';
import { momentIn } from '../rtsp/recordedFiles.js';

// A picture of an older moment is always small, because Playback's strip shows many at once.
const PICTURE_WIDTHS = { snapshot: 1920, small: 640 };
const ADDRESS_CHECK_MS = 10 * SECOND_MS;

const capabilitiesOf = ({ turns }) => (turns ? ['localRecord', 'ptz'] : ['localRecord']);

export const liveSourceOf = (camera) => ({
    segments: () => camera.live?.segments,
    header: () => camera.live?.header.bytes,
    segment: (_view, seq) => camera.live?.segmentAt(seq)?.bytes,
    withLeadIn: (_view, seq) => camera.live?.withLeadIn(seq),
});

/** The source that a `CameraEndpoint` asks for, from an `IpCamera`. */
function sourceOf(camera) {
    const { store, recorder } = camera;

    function picture(at, width) {
        const present = camera.live && { header: camera.live.header, samples: camera.live.latest };
        // The last moments have yet to reach the disk.
        const isPresent =
            at === undefined || (at >= (recorder.files.at(-1)?.to ?? 0) && camera.now() - at < 3 * SECOND_MS);
        const isRecent = isPresent || camera.now() - at < RECENT_MS;
        const maxWidth = isRecent ? width : PICTURE_WIDTHS.small;
        // What is on a viewer's screen is still in memory, so it can be saved even when the disk has failed.
        const inMemory = isPresent ? present : camera.live?.momentAt(at);
        const findMoment = () => (isPresent || inMemory ? inMemory : momentIn(recorder.files, at));
        return store.picture(findMoment, { maxWidth, isUrgent: isRecent });
    }

    return {
        kind: 'camera',
        capabilities: capabilitiesOf(camera),
        ...liveSourceOf(camera),
        snapshot: (_view, at) => picture(at, PICTURE_WIDTHS.snapshot),
        still: (_view, at) => picture(at, PICTURE_WIDTHS.small),
        recordings: (_view, span) => timelineOf(recorder, span),
        clip: (_view, span) => store.clip(camera.id, span),
        move: (direction) => camera.controls.move(direction),
        stop: () => camera.controls.stop(),
    };
}

/**
 * Makes an IP camera a Maigadi camera. Its memory holds what its `endpoint` saves, and the `port` on which phones at home
 * reach it. The port is kept so that a phone with no internet still finds it after a power cut.
 */
class Camera {
    #device;
    #camera;
    #endpoint;
    #server = null;
    #address = null;
    #addressCheckedMs = -Infinity;

    constructor(device) {
        const camera = (this.#camera = device.outside);
        this.#device = device;
        camera.open(() => device.clock.now());
        this.#endpoint = new CameraEndpoint({
            source: sourceOf(camera),
            callServer: (path, options) => device.client.call(path, options),
            now: () => camera.now(),
            onError: (error) => device.log(`serving ${camera.name}`, error),
            saved: device.memory.endpoint,
        });
        this.review();
    }

    state() {
        const { address, port } = this.#server?.address() ?? {};
        const faults = { videoFault: this.#camera.fault, recordingFault: this.#camera.recorder.fault };
        return { camera: { ...this.#endpoint.state, ...faults, localUrl: port ? `http://${address}:${port}` : null } };
    }

    report() {
        return this.#endpoint.report();
    }

    hasNews() {
        return this.#endpoint.saved.events.length > 0;
    }

    delivered(report) {
        this.#endpoint.delivered(report);
        this.#device.memory.endpoint = this.#endpoint.saved;
    }

    async obey(desired) {
        const verdict = this.#endpoint.obey(desired);
        // A new key shuts somebody out, so a power cut must not bring the old one back.
        if (desired.item === 'cameraKey') await this.#save();
        return verdict;
    }

    onSensed(type) {
        this.#endpoint.noteEvent(type);
        this.#save();
        this.#device.reportNow();
    }

    review() {
        this.#camera.checkClock();
        if (performance.now() - this.#addressCheckedMs < ADDRESS_CHECK_MS) return;
        this.#addressCheckedMs = performance.now();
        const address = this.#camera.network.addressFor(this.#camera.host);
        if (address !== this.#address) this.#listenAt(address);
    }

    stop() {
        this.#addressCheckedMs = Infinity;
        this.#listenAt(null);
        this.#endpoint.stop();
        return this.#camera.close();
    }

    #save() {
        this.#device.memory.endpoint = this.#endpoint.saved;
        return this.#device.save();
    }

    #listenAt(address) {
        const { memory, log } = this.#device;
        this.#server?.close().closeAllConnections();
        [this.#server, this.#address] = [null, address];
        if (!address) return;

        const server = (this.#server = createServer((request, response) => {
            // Any web page may ask, since a request gets nothing without the token in its address.
            response.setHeader('Access-Control-Allow-Origin', '*');
            this.#endpoint.serve(request, response, 'local');
        }));
        server.on('error', (error) => {
            log(`serving ${this.#camera.name} on the home network`, error);
            if (error.code === 'EADDRINUSE') memory.port = 0;
            this.#address = null;
        });
        server.listen(memory.port ?? 0, address, () => {
            memory.port = server.address().port;
            this.#device.save();
        });
    }
}

export const cameraRole = {
    kind: 'camera',
    traits: (camera) => ({ capabilities: capabilitiesOf(camera) }),
    // A camera whose settings are gone from the disk can only be reported as silent.
    create: (device) => (device.outside ? new Camera(device) : {}),
};
