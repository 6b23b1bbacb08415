import { createHash } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { EndSosPrompt } from '../../../../features/sos/components/session/ActiveSos.jsx';
import { Countdown } from '../../../../features/sos/components/session/SosScreen.jsx';
import { provide } from '../../../../services/platform.js';
import { callSos } from '../../../../services/server.js';
import { profileReceived } from '../../../../services/session.js';
import { Problem } from '../../../../utils/problemWords.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/capturePermissions.js', () => ({}));
jest.mock('../../../../services/server.js');

const WITH_PIN = { hasSafetyPin: true, safetyPinId: 'first' };
const digest = (text) => createHash('sha256').update(text).digest('hex');
const HASHES = ['salt:2580', 'salt:7391', 'padding'].map(digest);

function ask({ profile, lock = 'none', unlocks = true }) {
    let kept = JSON.stringify({
        salt: 'salt',
        hashes: HASHES,
        safetyPinId: 'first',
        tries: { count: 0, waitUntil: 0 },
    });
    const heard = { onEnd: jest.fn(), onClose: jest.fn() };
    const unlock = jest.fn(async () => unlocks);
    provide({
        phoneLock: { kind: async () => lock, unlock },
        secureStore: { get: async () => kept, set: async (_key, value) => void (kept = value) },
    });
    renderScreen(<EndSosPrompt sessionId="tonight" {...heard} />, [profileReceived(profile)]);
    return { ...heard, unlock };
}

async function enter(pin) {
    const field = await screen.findByLabelText('Safety PIN');
    await act(async () => fireEvent.changeText(field, pin));
}

afterEach(() => {
    jest.restoreAllMocks();
    callSos.mockReset();
});

test('Back does nothing during the countdown', () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    renderScreen(<Countdown session={{ startedAt: Date.now() + 5000 }} />);
    expect(listen.mock.calls[0][1]()).toBe(true);
});

test('after three wrong PINs even the right one must wait, with no need of the server', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T21:14+01:00'));
    const { onEnd } = ask({ profile: WITH_PIN });
    for (const pin of ['1111', '2222', '3333', '2580']) await enter(pin);
    expect(screen.getByText(/Too many wrong PINs\. Try again in \d+ s/)).toBeTruthy();
    expect(onEnd).not.toHaveBeenCalled();

    now.mockReturnValue(Date.now() + 15000);
    await enter('2580');
    expect(onEnd).toHaveBeenCalled();
    expect(callSos).not.toHaveBeenCalled();
});

test('a PIN that was changed on another phone no longer ends it', async () => {
    callSos.mockRejectedValue(new Problem('offline'));
    const { onEnd } = ask({ profile: { ...WITH_PIN, safetyPinId: 'second' }, lock: 'passcode' });
    await enter('2580');
    expect(screen.getByText(/has to be online to check your PIN/)).toBeTruthy();
    expect(screen.getByText('Use the phone’s lock')).toBeTruthy();
    expect(onEnd).not.toHaveBeenCalled();
});

test('beside a PIN, a biometric ends it but the phone’s passcode does not', async () => {
    const { onEnd, unlock } = ask({ profile: WITH_PIN, lock: 'biometric' });
    fireEvent.press(await screen.findByText('Use fingerprint or face'));
    await waitFor(() => expect(onEnd).toHaveBeenCalled());
    expect(unlock).toHaveBeenCalledWith('End SOS', { biometricOnly: true });
});

test.each(['2580', '7391'])('%s ends it with no server, and seals the end', async (pin) => {
    const { onEnd } = ask({ profile: WITH_PIN });
    await enter(pin);
    expect(onEnd).toHaveBeenCalledWith(digest(`${digest(`salt:${pin}`)}:tonight`));
    expect(callSos).not.toHaveBeenCalled();
});

test.each([
    ['biometric', 'first'],
    ['passcode', 'second'],
])('when only a PIN may end it, the %s is not offered', async (lock, safetyPinId) => {
    ask({ profile: { ...WITH_PIN, safetyPinId, endsByPinOnly: true }, lock });
    await screen.findByLabelText('Safety PIN');
    expect(screen.queryByText(/^Use /)).toBeNull();
});

test.each([true, false])('with no PIN, the phone’s own lock decides (%s)', async (unlocks) => {
    const { onEnd, onClose } = ask({ profile: {}, lock: 'passcode', unlocks });
    await waitFor(() => expect(unlocks ? onEnd : onClose).toHaveBeenCalled());
    expect(unlocks ? onClose : onEnd).not.toHaveBeenCalled();
});

test('with no PIN and no lock, it asks to confirm', async () => {
    const { onEnd } = ask({ profile: {} });
    const confirm = await screen.findByText('End SOS');
    expect(onEnd).not.toHaveBeenCalled();
    await act(async () => fireEvent.press(confirm));
    expect(onEnd).toHaveBeenCalled();
});
