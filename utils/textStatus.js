// "Text sent" means that the provider took it. Nothing here can know that it was read.
const TEXT_STATES = {
    sending: { tone: 'neutral', words: 'Sending…' },
    sent: { tone: 'safe', words: 'Text sent' },
    retrying: { tone: 'caution', words: 'Not sent yet, trying again' },
    unknown: { tone: 'caution', words: 'The text may not have been sent' },
    dropped: { tone: 'neutral', words: 'Not sent: it was out of date' },
    failed: { tone: 'caution', words: 'Could not be texted' },
    notSetUp: { tone: 'caution', words: 'Not sent: texts are not set up' },
    unsent: { tone: 'caution', words: 'Not reached yet' },
};

export const textStatus = (state, { unsent = false } = {}) => TEXT_STATES[state ?? (unsent ? 'unsent' : 'sending')];

export const isTextFailing = (state) => textStatus(state).tone === 'caution';
