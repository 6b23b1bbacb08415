import { Problem } from '../../../utils/problemWords.js';

const SAMPLE_RATE_HZ = 16000;
const SAMPLE_BYTES = 2;

// On a slow link the oldest sound is dropped, so that the visitor hears the present.
const MAX_BACKLOG_SEC = 2;

function joined(first, second) {
    const bytes = new Uint8Array(first.length + second.length);
    bytes.set(first);
    bytes.set(second, first.length);
    return bytes;
}

/** Streams the microphone to `camera`. `onHeard` follows each piece that it took. Gives the function that ends it. */
export function startTalk({ camera, microphone, talkId, onHeard, onError }) {
    let ended = false;
    let closeMicrophone = null;
    let backlog = new Uint8Array();
    let sending = false;

    function end() {
        ended = true;
        closeMicrophone?.();
        closeMicrophone = null;
    }

    function fail(error) {
        end();
        onError(error);
    }

    // One request at a time keeps the sound in order.
    async function sendBacklog(rate) {
        sending = true;
        while (backlog.length > 0) {
            const bytes = backlog;
            backlog = new Uint8Array();
            await camera.talk({ talkId, rate, bytes });
            if (!ended) onHeard();
        }
        sending = false;
    }

    function onSound({ bytes, rate }) {
        if (ended) return;
        backlog = joined(backlog, bytes).slice(-MAX_BACKLOG_SEC * rate * SAMPLE_BYTES);
        if (!sending) sendBacklog(rate).catch(fail);
    }

    async function listen() {
        if (!(await microphone.allow())) {
            throw new Problem('noMicrophone', { message: 'Allow the microphone in Settings to talk.' });
        }
        if (ended) return;
        closeMicrophone = await microphone.open(SAMPLE_RATE_HZ, onSound).catch(() => {
            throw new Problem('microphoneBusy', { message: 'The microphone is in use. End the call or recording.' });
        });
        if (ended) end();
    }

    listen().catch(fail);
    return end;
}
