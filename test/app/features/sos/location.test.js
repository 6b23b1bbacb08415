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

const deliver = () => Promise.all([runTask({ data }), jest.runAllTimersAsync()]);

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test('a location service that no SOS claims stops itself', async () => {
    await deliver();
    expect(stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test('the background task feeds an SOS, even from a phone that lies still', async () => {
    const onFix = jest.fn();
    await location.start(onFix);
    await deliver();
    expect(startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, expect.objectContaining({ distanceInterval: 0 }));
    expect(onFix).toHaveBeenCalledWith({ lat: 6.45, lng: 3.39, accuracyM: 8, at: 1000 });
    expect(stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
