import { spanInWords } from '../../../functions/shared/time.js';
import { isTextFailing } from '../../../utils/textStatus.js';

export const OUTCOMES = {
    countdown: { tone: 'alarm', icon: 'timer-outline', words: 'Starting' },
    active: { tone: 'alarm', icon: 'access-point', words: 'Still active' },
    ended: { tone: 'accent', icon: 'stop-circle-outline', words: 'Ended' },
    cancelled: { tone: 'neutral', icon: 'close', words: 'Cancelled' },
    contactLost: { tone: 'caution', icon: 'access-point-off', words: 'Contact lost' },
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
        return trying ? 'Texting your contacts…' : 'No contact reached yet';
    }
    return `Text sent to ${sent} of ${states.length} ${states.length === 1 ? 'contact' : 'contacts'}`;
}

export const lasted = ({ startedAt, endedAt }) => spanInWords(endedAt - startedAt);

export const outcomeWords = (session) =>
    session.status === 'ended' ? `Ended after ${lasted(session)}` : OUTCOMES[session.status].words;
