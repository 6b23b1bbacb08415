import { logUncaughtErrors, systemLog } from '../../../services/phone/systemLog.js';
import { provide } from '../../../services/platform.js';
import { Problem } from '../../../utils/problemWords.js';

test('the phone’s log gets where a failure arose, and never its message', () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    systemLog.error(new TypeError('Could not keep 2580'), 'keeping the safety PIN');
    const [[line]] = warn.mock.calls;
    expect(line).toMatch(/^Failed: keeping the safety PIN \(TypeError.*\n.*systemLog\.test\.js/);
    expect(line.replaceAll(process.cwd(), '')).not.toContain('2580');
});

test('it gets the reason of a Problem, but not its details, nor a library’s own reason', () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    function headingFor(error) {
        systemLog.error(error, 'a change');
        return warn.mock.lastCall[0].split(/\n\s+at /)[0];
    }
    const refusal = new Problem('invalid', { message: '2580 is too short.', field: 'pin' });
    expect(headingFor(refusal)).toBe('Failed: a change (Error, invalid)');
    expect(headingFor(Object.assign(new Error(), { reason: 'Lock 1A2B is gone' }))).toBe(
        'Failed: a change (Error, no code)',
    );
});

test('uncaught errors and rejections reach the logger, and a fatal one still reaches React Native', () => {
    const [logger, crash, track] = [{ error: jest.fn() }, jest.fn(), jest.fn()];
    provide({ logger });
    globalThis.ErrorUtils.setGlobalHandler(crash);
    globalThis.HermesInternal = { enablePromiseRejectionTracker: track };
    logUncaughtErrors();

    const [thrown, rejected] = [new Error('thrown'), new Error('rejected')];
    globalThis.ErrorUtils.reportFatalError(thrown);
    track.mock.calls[0][0].onUnhandled(1, rejected);
    expect(logger.error.mock.calls.map(([error]) => error)).toEqual([thrown, rejected]);
    expect(crash).toHaveBeenCalledWith(thrown, true);
});
