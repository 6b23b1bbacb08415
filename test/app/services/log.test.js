import { runTransaction } from 'firebase/firestore';

import { request } from '../../../features/cameras/services/request.js';
import { CALL_LIMIT_MS, withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { savePreference } from '../../../services/liveData.js';
import { logError, logFailure, logIfBug, logUnlessTimeout } from '../../../services/log.js';
import { provide } from '../../../services/platform.js';
import { callInBackground } from '../../../services/server.js';

jest.mock('firebase/firestore', () => ({ doc: (_db, path) => path, runTransaction: jest.fn() }));
jest.useFakeTimers();

const logger = { error: jest.fn() };
const getIdToken = jest.fn();
const slip = new TypeError('location.start is not a function');

const never = () => new Promise(() => {});
const failWith = (error) => () => Promise.reject(error);
const logged = () => logger.error.mock.calls.map(([error]) => error);

/** What `work` has failed with by the time that every time limit has passed. */
async function failureOf(work) {
    const [failure] = await Promise.all([work.catch((error) => error), jest.advanceTimersByTimeAsync(CALL_LIMIT_MS)]);
    return failure;
}

beforeEach(() => {
    logger.error.mockClear();
    getIdToken.mockResolvedValue('token');
    const auth = { authStateReady: async () => {}, currentUser: { getIdToken } };
    provide({ logger, backend: { auth, functionsUrl: 'http://127.0.0.1' } });
});

test('a call that is often refused logs a programming error, but no refusal and no lost connection', () => {
    for (const error of [new Error('Not authorized'), new TypeError('Network request failed'), null, slip]) {
        logIfBug(error, 'starting location');
    }
    expect(logger.error.mock.calls).toEqual([[slip, 'starting location']]);
});

describe.each([
    ['the server', () => callInBackground('homes.adopt', {})],
    ['a camera', () => request('http://127.0.0.1/v1/proof')],
])('a call to %s', (_whom, call) => {
    test.each([
        ['logs a programming error', failWith(slip), [slip]],
        ['does not log a phone with no network', failWith(new TypeError('Network request failed')), []],
        ['does not log a browser with no network', failWith(new TypeError('Failed to fetch')), []],
        ['does not log an answer that never comes', never, []],
    ])('%s', async (_case, answer, expected) => {
        globalThis.fetch = answer;
        logError(await failureOf(call()), 'a change');
        expect(logged()).toEqual(expected);
    });
});

test.each([
    ['invalid', true],
    ['unknownAction', true],
    ['wrongPin', false],
])('the server’s refusal as %s is logged: %s', async (reason, isLogged) => {
    globalThis.fetch = async () => ({ json: async () => ({ error: { message: 'No.', details: { reason } } }) });
    const refusal = await failureOf(callInBackground('homes.adopt', {}));
    logError(refusal, 'a change');
    logIfBug(refusal, 'an upload');
    expect(logged()).toEqual(isLogged ? [refusal, refusal] : []);
});

test('saving a preference logs a programming error, but no token or write that the network held up', async () => {
    const save = async () => (await failureOf(savePreference('users/amina', { theme: 'dark' }))).reason;
    runTransaction.mockImplementation(never);
    expect(await save()).toBe('noAnswer');
    getIdToken.mockImplementation(never);
    expect(await save()).toBe('offline');
    getIdToken.mockRejectedValue(Object.assign(new Error('Firebase'), { code: 'auth/network-request-failed' }));
    expect(await save()).toBe('offline');
    getIdToken.mockRejectedValue(slip);
    await save();
    expect(logged()).toEqual([slip]);
});

test('running out of time is logged, except where the work waits on the network', async () => {
    const timeout = await failureOf(withTimeLimit(never(), CALL_LIMIT_MS));
    expect([timeout, slip].map(logUnlessTimeout('finding a camera', null))).toEqual([null, null]);
    logFailure('starting a service')(timeout);
    expect(logged()).toEqual([slip, timeout]);
});
