import { act, fireEvent, screen } from '@testing-library/react-native';

import UnsentNotice from '../../../../features/sos/components/session/UnsentNotice.jsx';
import { provide } from '../../../../services/platform.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

/** The text that a phone which has never loaded its profile would send from its own SIM. */
async function ownTextFor(fields) {
    const open = jest.fn(async () => {});
    provide({ composer: { open }, backend: { functionsUrl: 'https://maigadi.test' } });
    const session = { unsent: true, shareToken: 'token', startedAt: Date.now(), endedAt: Date.now(), ...fields };
    renderScreen(<UnsentNotice session={session} />);
    await act(async () => fireEvent.press(screen.getByText('Text my contacts')));
    return open.mock.calls[0][1];
}

test.each([
    ['active', false, /needs no data/, /^SOS.*no location yet https:.*\/s\/token$/],
    ['ended', true, /not been told that it is over/, /ended at/],
    ['ended', false, /may know nothing of this SOS/, /^Past SOS.*\/s\/token$/],
])(
    'an unsent SOS that is %s (opened: %s) says so, and offers the server’s own text',
    async (status, opened, words, text) => {
        expect(await ownTextFor({ status, opened })).toMatch(text);
        expect(screen.getByText(words)).toBeTruthy();
    },
);

test.each([
    [{ ada: 'retrying' }, 'Nobody has been texted'],
    [{ ada: 'unknown' }, 'Some texts may not have gone'],
    [{ ada: 'retrying', bola: 'sent' }, 'Not everyone was texted'],
])('refused texts %j read as "%s"', (texts, words) => {
    renderScreen(<UnsentNotice session={{ texts }} />);
    expect(screen.getByText(words)).toBeTruthy();
});
