import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { useWrite } from '../../../hooks/useWrite.js';
import { linkJudged, networkChanged, serverAnswered, serverLost, serverSought } from '../../../services/connection.js';
import { provide } from '../../../services/platform.js';
import { answersWithin } from '../../../services/probe.js';
import { showToast } from '../../../services/toast.js';
import { Problem } from '../../../utils/problemWords.js';
import { storeAfter } from '../../support/renderScreen.jsx';

jest.mock('../../../services/toast.js');
jest.useFakeTimers();

const neverAnswer = (limitMs) => new Promise((resolve) => setTimeout(resolve, limitMs, false));

beforeEach(() => answersWithin.mockReset().mockResolvedValue(true));

function setUp(actions, write = jest.fn()) {
    const store = storeAfter(actions);
    const problems = [];
    const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
    const { result, unmount } = renderHook(() => useWrite(write, (words) => problems.push(words)), { wrapper });
    return { store, write, problems, unmount, tap: () => act(async () => void result.current.run()) };
}

test('with no network a write is refused at once, and is not sent when the server returns', async () => {
    const { store, write, problems, tap } = setUp([serverAnswered(), networkChanged(false)]);
    await tap();
    expect(problems).toEqual(['No connection']);
    await act(async () => [networkChanged(true), serverAnswered()].forEach(store.dispatch));
    expect(write).not.toHaveBeenCalled();
    expect(answersWithin).not.toHaveBeenCalled();
});

describe.each([
    ['connecting', serverSought(), 8000],
    ['lost', serverLost(), 3000],
])('while the listeners are %s', (_case, action, waitMs) => {
    test('a write goes if the server answers', async () => {
        const { write, problems, tap } = setUp([action]);
        await tap();
        expect([write.mock.calls.length, problems]).toEqual([1, []]);
    });

    test('a write is refused soon if it does not', async () => {
        answersWithin.mockImplementation(neverAnswer);
        const { write, problems, tap } = setUp([action]);
        await tap();
        await act(() => jest.advanceTimersByTimeAsync(waitMs));
        expect([write.mock.calls.length, problems]).toEqual([0, ['No connection']]);
    });
});

test('on a link that is known to be slow, a write spends no round trip on a probe', async () => {
    const { write, tap } = setUp([serverLost(), linkJudged('slow')]);
    await tap();
    expect(write).toHaveBeenCalledTimes(1);
    expect(answersWithin).not.toHaveBeenCalled();
});

test('after one write goes unanswered, the next waits less for its probe', async () => {
    const { problems, tap } = setUp([serverAnswered()], jest.fn().mockRejectedValue(new Problem('noAnswer')));
    await tap();
    answersWithin.mockImplementation(neverAnswer);
    await tap();
    await act(() => jest.advanceTimersByTimeAsync(3000));
    expect(problems).toEqual([expect.stringContaining('may not have gone through'), 'No connection']);
});

test('nothing is sent into a link that has died without closing', async () => {
    const { write, problems, tap } = setUp([serverAnswered()]);
    answersWithin.mockResolvedValue(false);
    await tap();
    await tap();
    expect(write).not.toHaveBeenCalled();
    expect(problems).toEqual(['No connection', 'No connection']);
});

test('a write that fails after its dialog has closed says so in a toast', async () => {
    answersWithin.mockImplementation(neverAnswer);
    const { unmount, tap } = setUp([serverLost()]);
    await tap();
    unmount();
    await jest.advanceTimersByTimeAsync(3000);
    expect(showToast.mock.calls).toEqual([['No connection', 'caution']]);
});

test('a programming error goes to the logger, and a failure that has words of its own does not', async () => {
    const logger = { error: jest.fn() };
    provide({ logger });
    const slip = new TypeError('undefined is not a function');
    const write = jest.fn().mockRejectedValueOnce(new Problem('notAllowed')).mockRejectedValueOnce(slip);
    const { problems, tap } = setUp([serverAnswered()], write);
    await tap();
    await tap();
    expect(problems).toEqual(['The server refused that change.', 'Something went wrong on this phone. Try again.']);
    expect(logger.error.mock.calls).toEqual([[slip, expect.any(String)]]);
});
