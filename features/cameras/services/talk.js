import { logIfBug } from '../../../services/log.js';
import { Problem } from '../../../utils/problemWords.js';

const SAMPLE_RATE_HZ = 16000;
const SAMPLE_BYTES = 2;

// On a slow link the oldest sound is dropped, so that the visitor hears the present.
const MAX_BACKLOG_SEC = 2;

// The system can take the microphone without a word: on iOS, any change in a video player's state does.
const SILENCE_LIMIT_MS = 1000;
const MAX_REOPENINGS = 2;

const inUse = () => new Problem('microphoneBusy', { message: 'The microphone is in use. End the call or recording.' });

function joined(first, second) {
    const bytes = new Uint8Array(first.length + second.length);
    bytes.set(first);
    bytes.set(second, first.length);
    return bytes;
}

/** Streams the microphone to `camera`, and tells `onHeard` whether sound is arriving. Gives the function that ends it. */
export function startTalk({ camera, microphone, talkId, onHeard, onError }) {
    let ended = false;
    let closeMicrophone = null;
    let backlog = new Uint8Array();
    let sending = false;
    let silence;
    let reopenings = 0;

    function close() {
        clearTimeout(silence);
        closeMicrophone?.();
        closeMicrophone = null;
    }

    function end() {
        ended = true;
        close();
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
            if (!ended && reopenings === 0) onHeard(true);
        }
        sending = false;
    }

    function onSound({ bytes, rate }) {
        if (ended) return;
        reopenings = 0;
        expectSound();
        backlog = joined(backlog, bytes).slice(-MAX_BACKLOG_SEC * rate * SAMPLE_BYTES);
        if (!sending) sendBacklog(rate).catch(fail);
    }

    function expectSound() {
        clearTimeout(silence);
        silence = setTimeout(reopen, SILENCE_LIMIT_MS);
    }

    function reopen() {
        if (++reopenings > MAX_REOPENINGS) return fail(inUse());
        onHeard(false);
        close();
        open().catch(fail);
    }

    async function open() {
        closeMicrophone = await microphone.open(SAMPLE_RATE_HZ, onSound).catch((error) => {
            logIfBug(error, 'opening the microphone');
            throw inUse();
        });
        if (ended) close();
        else expectSound();
    }

    async function listen() {
        if (!(await microphone.allow())) {
            throw new Problem('noMicrophone', { message: 'Allow the microphone in this phone’s settings.' });
        }
        if (!ended) await open();
    }

    listen().catch(fail);
    return end;
}
