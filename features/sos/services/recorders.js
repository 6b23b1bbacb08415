import { clipBegun, clipClosed, selectRecording } from '../evidenceSlice.js';
import { joinQueue } from './evidenceQueue.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { logError, logFailure } from '../../../services/log.js';
import { captureTried, hasPassed, selectSosSession } from '../slice.js';

const CLIP_MS = 15 * SECOND_MS;
const RETRY_AUDIO_MS = 3 * SECOND_MS;
const PHOTO_EVERY_MS = 20 * SECOND_MS;
// One miss is no cause for a warning, since a phone whose front camera is broken misses every second photo.
const MISSES_BEFORE_WARNING = 2;

const PROBLEMS = {
    audio: 'Audio is paused. The microphone is busy or not allowed, or the phone is full. Maigadi keeps trying.',
    photo: 'Photos are paused. The camera is busy or not allowed, or the phone is full. Maigadi keeps trying.',
};

/** The active SOS, if the owner has this `type` of evidence switched on for it. */
function sessionCapturing(store, type) {
    const session = selectSosSession(store.getState());
    return session?.status === 'active' && session.capture[type] ? session : null;
}

const tellOutcome = (store, type, works) =>
    store.dispatch(captureTried({ type, problem: works ? null : PROBLEMS[type] }));

/**
 * Records one clip after another while audio is switched on. When a call or a video takes the microphone, it keeps what
 * it has and tries again until it gets the microphone back.
 */
export function createClipRecorder({ store, clock, files, audioRecorder, newId }) {
    // The clip that is recording, as `{ clip, item }`.
    let current = null;
    let changingSince = null;
    let failedAt = -Infinity;
    let readyFor = null;
    let stopped = false;

    /** Gives whether `read` made a file, which was then queued if it held any sound. */
    async function keep(item, read) {
        try {
            const recorded = await read();
            if (recorded.durationSec !== 0 && !stopped) await joinQueue({ store, files }, { ...item, ...recorded });
            return true;
        } catch (error) {
            logError(error, 'keeping an audio clip');
            return false;
        } finally {
            store.dispatch(clipClosed(item.id));
        }
    }

    const finish = ({ clip, item }) =>
        keep(item, async () => {
            const { uri, durationSec } = await clip.stop();
            // It is dated from its end, in case the phone's clock was set while it recorded.
            return { uri, durationSec, createdAt: clock.now() - durationSec * SECOND_MS };
        });

    async function begin(sessionId) {
        const clip = await audioRecorder.startClip();
        const item = { id: newId(), sessionId, type: 'audio', format: clip.format, createdAt: clock.now() };
        current = { clip, item };
        if (clip.uri && !stopped) store.dispatch(clipBegun({ ...item, uri: clip.uri }));
        return true;
    }

    /** With `overlap` the next clip begins first, because iOS does not give the microphone back to a hidden app. */
    async function changeClip(session, overlap) {
        const last = current;
        const outcomes = [];
        [current, changingSince] = [null, clock.now()];
        if (last && !overlap) outcomes.push(await finish(last));
        if (session) outcomes.push(await begin(session.id).catch(logFailure('starting an audio clip', false)));
        if (last && overlap) outcomes.push(await finish(last));
        if (!session) await audioRecorder.allowPlayback().catch(logFailure('leaving the recording mode'));
        if (session && !current) failedAt = clock.now();
        changingSince = null;
        if (session) tellOutcome(store, 'audio', outcomes.every(Boolean));
        // The SOS may have ended meanwhile, and then nothing else would tick.
        if (current && !wantedSession()) tick();
    }

    const wantedSession = () => (stopped ? null : sessionCapturing(store, 'audio'));

    function isRecording() {
        try {
            return current.clip.keepGoing();
        } catch (error) {
            logError(error, 'resuming an audio clip');
            return false;
        }
    }

    function getReadyInCountdown() {
        const session = selectSosSession(store.getState());
        if (session?.status !== 'countdown' || !session.capture.audio || readyFor === session.id) return;
        readyFor = session.id;
        audioRecorder.getReady().catch(logFailure('getting the microphone ready'));
    }

    function tick() {
        const [session, now] = [wantedSession(), clock.now()];
        getReadyInCountdown();
        if (changingSince !== null) {
            if (hasPassed(CLIP_MS, changingSince, now)) tellOutcome(store, 'audio', false);
        } else if (current) {
            const goesOn = isRecording() && current.item.sessionId === session?.id;
            if (!goesOn || hasPassed(CLIP_MS, current.item.createdAt, now)) {
                changeClip(session, goesOn && audioRecorder.overlaps);
            }
        } else if (session && hasPassed(RETRY_AUDIO_MS, failedAt, now)) {
            changeClip(session, false);
        }
    }

    // These were cut off when the app was killed, and their files hold the sound up to that moment.
    for (const item of selectRecording(store.getState())) keep(item, () => ({}));

    return {
        tick,
        stop() {
            stopped = true;
            tick();
        },
    };
}

/**
 * Takes a photo every 20 s, with the back and front cameras in turn. No phone lets a hidden app use a camera, so
 * `camera.current` is a view's handle, which is there only while the app has a screen.
 */
export function createPhotoRecorder({ store, clock, files, camera, newId }) {
    let run = null;

    async function takePhoto(current) {
        const facing = current.shots++ % 2 === 0 ? 'back' : 'front';
        // It counts as a miss until it is kept, so that a camera which never answers is noticed too.
        if (current.misses++ >= MISSES_BEFORE_WARNING) tellOutcome(store, 'photo', false);
        const uri = await camera.current.takePhoto(facing);
        const item = { id: newId(), sessionId: current.sessionId, type: 'photo', format: 'jpg' };
        await joinQueue({ store, files }, { ...item, uri, createdAt: clock.now() });
        current.misses = 0;
        tellOutcome(store, 'photo', true);
    }

    return {
        tick() {
            const session = sessionCapturing(store, 'photo');
            if (!session) return void (run = null);
            if (run?.sessionId !== session.id) run = { sessionId: session.id, shots: 0, misses: 0, shotAt: -Infinity };
            if (!camera.current || !clock.isAppActive() || !hasPassed(PHOTO_EVERY_MS, run.shotAt, clock.now())) return;
            run.shotAt = clock.now();
            takePhoto(run).catch(logFailure('taking an SOS photo'));
        },
    };
}
