import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import Toasts from '../../../../components/overlays/Toasts.jsx';
import SosScreen from '../../../../features/sos/components/session/SosScreen.jsx';
import SosBanner from '../../../../features/sos/components/SosBanner.jsx';
import { sosConcerns } from '../../../../features/sos/index.js';
import * as sos from '../../../../features/sos/slice.js';
import { MINUTE_MS } from '../../../../functions/shared/time.js';
import { profileReceived, signedIn } from '../../../../services/session.js';
import { renderScreen, storeAfter } from '../../../support/renderScreen.jsx';

const mockWatchers = {};

jest.mock('../../../../services/capturePermissions.js', () => ({}));
jest.mock('../../../../services/liveData.js', () => ({
    watchDocument(path, onData) {
        mockWatchers[path.split('/').pop()] = onData;
        return () => {};
    },
}));

jest.useFakeTimers();
beforeEach(() => router.replace.mockClear());

const tap = (id, startedAt = Date.now() + 5000) => sos.sosTapped({ id, startedAt });
const answer = (id, reported, status) =>
    sos.reportAnswered({ report: { id, status: reported }, answer: { status, texts: {} }, at: Date.now() });
const pass = (spanMs) => act(() => jest.advanceTimersByTimeAsync(spanMs));

const ENDED_AFTER_TWO_MINUTES = [
    signedIn('amina'),
    tap('mine', Date.now() - 2 * MINUTE_MS),
    sos.countdownFinished(Date.now()),
    sos.sosEnded({ at: Date.now() }),
    answer('mine', 'ended', 'ended'),
];

function recordEnd(id, endState) {
    const contacts = [{ id: 'ada', name: 'Ada', state: 'sent', endState }];
    act(() => mockWatchers[id]({ status: 'ended', startedAt: 1, endedAt: 1 + 40 * MINUTE_MS, contacts }));
}

test('"SOS cancelled" does not stay over a new countdown', async () => {
    const store = renderScreen(
        <>
            <SosScreen />
            <Toasts />
        </>,
        [tap('first')],
    );
    fireEvent.press(screen.getByText('Cancel'));
    await pass(100);
    expect(screen.getByText('SOS cancelled')).toBeOnTheScreen();
    act(() => store.dispatch(tap('second')));
    expect(screen.getByText('Sending SOS in')).toBeOnTheScreen();
    expect(screen.queryByText('SOS cancelled')).toBeNull();
});

test.each([
    ['cancelled', 'Nobody was texted.'],
    ['ended', 'Cancel arrived too late'],
])('a Cancel that needs the server is not called cancelled until it answers %s', async (status, words) => {
    const store = renderScreen(
        <>
            <SosScreen />
            <Toasts />
        </>,
        [tap('first'), sos.countdownHandedOver()],
    );
    fireEvent.press(screen.getByText('Cancel'));
    act(() => store.dispatch(sos.reportFailed('first')));
    await pass(100);
    expect(screen.getByText(/may have been texted that you need help/)).toBeOnTheScreen();
    expect(screen.queryByText('SOS cancelled')).toBeNull();
    expect(router.replace).not.toHaveBeenCalled();

    act(() => store.dispatch(answer('first', 'cancelled', status)));
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(sos.selectLastEnded(store.getState()).seen).toBe(status === 'ended');
});

test('an owner who has left the screen is told when a Cancel is stuck, and when it came too late', () => {
    const cancelled = [
        tap('first'),
        sos.countdownHandedOver(),
        sos.sosCancelled(Date.now()),
        sos.reportFailed('first'),
    ];
    const store = renderScreen(<SosBanner />, cancelled);
    expect(screen.getByText('Your Cancel has not got through')).toBeOnTheScreen();
    act(() => store.dispatch(answer('first', 'cancelled', 'ended')));
    expect(screen.getByText('Your SOS went out before your Cancel arrived')).toBeOnTheScreen();
    act(() => store.dispatch(sos.endSeen()));
    expect(screen.toJSON()).toBeNull();
});

test('the ended screen follows the texts about the end', () => {
    renderScreen(<SosScreen />, ENDED_AFTER_TWO_MINUTES);
    expect(screen.queryByText(/texted/)).toBeNull();
    recordEnd('mine', 'sending');
    expect(screen.getByText(/are being texted/)).toBeOnTheScreen();
    recordEnd('mine', 'retrying');
    expect(screen.getByLabelText('Call Ada')).toBeOnTheScreen();
    recordEnd('mine', 'sent');
    expect(screen.getByText(/after 2 min\. Your contacts have been texted/)).toBeOnTheScreen();
    expect(screen.queryByText('Some texts failed')).toBeNull();
});

test('after another phone’s SOS ends, the screen describes that one', () => {
    const store = renderScreen(<SosScreen />, [...ENDED_AFTER_TWO_MINUTES, profileReceived({ activeSosId: 'theirs' })]);
    act(() => store.dispatch(profileReceived({ activeSosId: null })));
    expect(screen.queryByText(/2 min/)).toBeNull();
    recordEnd('theirs', 'sent');
    expect(screen.getByText(/stopped after 40 min/)).toBeOnTheScreen();
});

test('a discreet SOS adds no banner and nothing to Home, even while it is unsent', () => {
    const active = [tap('first'), sos.countdownFinished(Date.now()), sos.reportFailed('first')];
    expect(sosConcerns(storeAfter(active).getState())).toHaveLength(1);
    const store = renderScreen(
        <>
            <SosBanner />
            <SosScreen />
        </>,
        [sos.optionsChosen({ discreet: true }), ...active],
    );
    expect([screen.toJSON(), sosConcerns(store.getState())]).toEqual([null, []]);

    const concealedAfter = (...more) =>
        sos.selectConcealed(
            storeAfter([sos.optionsChosen({ discreet: true }), tap('twice'), ...active, ...more]).getState(),
        );
    expect([concealedAfter(), concealedAfter(tap('again')), concealedAfter(tap('again'), sos.sosConcealed())]).toEqual([
        true,
        false,
        true,
    ]);
});
