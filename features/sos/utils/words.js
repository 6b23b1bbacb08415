import { spanInWords } from '../../../functions/shared/time.js';
import { isTextFailing } from '../../../utils/textStatus.js';

export const OUTCOMES = {
    countdown: { tone: 'alarm', icon: 'timer-outline', words: 'Starting' },
    active: { tone: 'alarm', icon: 'access-point', words: 'Still active' },
    ended: { tone: 'accent', icon: 'stop-circle-outline', words: 'Ended' },
    cancelled: { tone: 'neutral', icon: 'close', words: 'Cancelled' },
    contactLost: { tone: 'caution', icon: 'access-point-off', words: 'Contact lost' },
};

export const EVIDENCE_KINDS = {
    audio: {
        name: 'Audio',
        icon: 'microphone-outline',
        title: 'Record audio',
        detail: 'Recording goes on in your pocket.',
        notAllowed: 'To record audio, allow the microphone in the phone’s settings.',
    },
    photo: {
        name: 'Photos',
        icon: 'camera-outline',
        title: 'Take photos',
        detail: 'There is no flash, but the screen has to stay on.',
        notAllowed: 'To take photos, allow the camera in the phone’s settings.',
    },
};

/** For an SOS that is over on this phone, while the server has not heard so. */
export const UNSENT_ENDS = {
    ended: {
        title: 'The end of your SOS has not been sent',
        detail: 'Your contacts have not been told that it is over.',
    },
    cancelled: {
        title: 'Your Cancel has not got through',
        detail: 'Your contacts may have been texted that you need help.',
    },
};

export const hasFailedText = ({ texts }) => Object.values(texts).some(isTextFailing);

export function whoIsTexted(contacts) {
    if (contacts.length === 0) return 'your contacts';
    const [first, second] = contacts.map(({ name }) => name);
    if (contacts.length === 1) return first;
    return `${first} and ${contacts.length > 2 ? `${contacts.length - 1} others` : second}`;
}

/** The answer to "who knows?" in one line. */
export function whoKnows({ texts, opened, unsent }) {
    const states = Object.values(texts);
    const sent = states.filter((state) => state === 'sent').length;
    if (sent === 0) {
        const trying = !unsent && (!opened || states.includes('sending'));
        if (trying) return 'Texting your contacts…';
        return states.includes('unknown') ? 'No text is confirmed yet' : 'No contact reached yet';
    }
    return `Text sent to ${sent} of ${states.length} ${states.length === 1 ? 'contact' : 'contacts'}`;
}

export const lasted = ({ startedAt, endedAt }) => spanInWords(endedAt - startedAt);

export const outcomeWords = (session) =>
    session.status === 'ended' ? `Ended after ${lasted(session)}` : OUTCOMES[session.status].words;

/** By a session's `deletion`. */
export const DELETIONS = {
    underway: { tone: 'neutral', title: 'Being deleted', text: 'Its link has stopped and its trail is gone.' },
    stalled: {
        tone: 'caution',
        title: 'Its photos and audio could not be deleted yet',
        text: 'The storage is not answering, so Maigadi will try again every hour. Its link has stopped and its trail is gone.',
    },
};
