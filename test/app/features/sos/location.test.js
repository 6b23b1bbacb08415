import { startLocationUpdatesAsync, stopLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { location } from '../../../../services/phone/location.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    hasStartedLocationUpdatesAsync: async () => true,
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
}));

const [[taskName, runTask]] = defineTask.mock.calls;
const data = { locations: [{ coords: { latitude: 6.45, longitude: 3.39, accuracy: 8 }, timestamp: 1000.4 }] };

let unfinished = 0;

async function deliver(thenWaitMs = 15000) {
    unfinished++;
    runTask({ data }).then(() => unfinished--);
    await jest.advanceTimersByTimeAsync(thenWaitMs);
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => location.stop());

test('a location service that no SOS claims stops itself', async () => {
    await deliver();
    expect(stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
    expect(unfinished).toBe(0);
});

test('the background task feeds an SOS, even from a phone that lies still', async () => {
    const onFix = jest.fn();
    await location.start(onFix);
    await deliver();
    expect(startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, expect.objectContaining({ distanceInterval: 0 }));
    expect(onFix).toHaveBeenCalledWith({ lat: 6.45, lng: 3.39, accuracyM: 8, at: 1000 });
    expect(stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a pocketed phone keeps its timers through a gap in positions, until the SOS ends', async () => {
    await location.start(jest.fn());
    await deliver(4 * 60000);
    expect(unfinished).toBe(1);
    await location.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(unfinished).toBe(0);
});

test('in an hour, no run of tasks reaches the ten minutes after which Android stops the timers', async () => {
    await location.start(jest.fn());
    const runsMs = [0];
    for (let passedMs = 0; passedMs < 60 * 60000; passedMs += 5000) {
        await deliver(5000);
        runsMs.push(unfinished > 0 ? runsMs.pop() + 5000 : 0);
    }
    expect(Math.max(...runsMs)).toBeLessThan(10 * 60000);
    expect(runsMs.length).toBeLessThan(15);
});
