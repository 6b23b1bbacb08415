import { lagosClock, lagosMoment } from '../time.js';

const IF_NOT_YOU = 'If it was not you, sign it out in Settings.';

// None of these quotes the phone's name, because whoever signed in chose it.
const ABOUT_A_PHONE = { level: 'security', route: '/phones', subject: ({ phoneId }) => ['phones', phoneId] };

export const accountEvents = {
    phoneSignedIn: {
        ...ABOUT_A_PHONE,
        holds: (phone, { data }) => phone.trusted === data.trusted,
        words: ({ data }) => ({
            title: 'A new phone signed in',
            body: data.trusted
                ? `It can see and change everything, because you had no safety PIN. ${IF_NOT_YOU}`
                : `It sees nothing until somebody enters your safety PIN on it. ${IF_NOT_YOU}`,
            advice: ['Then call your mobile network, because somebody may have taken your number.'],
        }),
    },
    phoneTrusted: {
        ...ABOUT_A_PHONE,
        holds: (phone) => phone.trusted,
        words: () => ({
            title: 'Your safety PIN was used on a new phone',
            body: 'It can now see and change everything. If it was not you, change the PIN and sign it out in Settings.',
        }),
    },
    pinNeeded: {
        ...ABOUT_A_PHONE,
        channels: { sms: false, inApp: false },
        holds: (phone) => !phone.trusted,
        words: () => ({
            title: 'Enter your safety PIN',
            body: 'A safety PIN was set on another phone. Enter it once to keep using this phone.',
        }),
    },
    pinResetAsked: {
        ...ABOUT_A_PHONE,
        // The text reaches an owner who has lost the phone that asked, and has their number back.
        channels: { sms: true },
        holds: (phone, { data }) => phone.pinResetAt === data.pinResetAt,
        words: ({ data }, now) => ({
            title: 'Someone asked to reset your safety PIN',
            body: `They can choose a new one from ${lagosMoment(data.pinResetAt, now)}. To stop it, enter your PIN in Maigadi.`,
        }),
    },
    pinWasReset: {
        level: 'security',
        route: '/phones',
        words: () => ({ title: 'Your safety PIN was reset', body: 'The old PIN no longer works.' }),
    },
    signedOut: {
        level: 'security',
        words: () => ({
            title: 'This phone was signed out',
            body: 'Its alarms have stopped, and SOS does not work, until you sign in again.',
        }),
    },
    sosStarted: {
        level: 'security',
        // A text, or an entry in Activity, would show on the phone that began the SOS, which a robber may be holding.
        channels: { sms: false, inApp: false },
        route: '/sos',
        subject: ({ sessionId }) => ['sosSessions', sessionId],
        holds: (session) => session.status === 'active',
        words: () => ({
            title: 'SOS from another of your phones',
            body: 'An SOS was started on another phone on your account. Tap to see where that phone is.',
        }),
    },
    checkInDue: {
        level: 'checkIn',
        route: '/check-in',
        subject: ({ checkInId }) => ['checkIns', checkInId],
        holds: (checkIn, { data }) => checkIn.dueAt === data.dueAt,
        words: ({ data, subject: checkIn }, now) => ({
            title: 'Time to check in',
            body: `You were due at ${lagosMoment(data.dueAt, now)}.`,
            advice: [
                checkIn?.status === 'missed'
                    ? 'Maigadi is alerting your contacts. Check in now if you are safe.'
                    : `Open Maigadi and check in by ${lagosClock(data.alertAt)}, or your contacts will be texted.`,
            ],
        }),
    },
    lockScreenTest: {
        level: 'test',
        route: '/notifications',
        words: () => ({ title: 'TEST: Locked screen', body: 'TEST from Maigadi. A real alarm rings like this.' }),
    },
};
