import { provide } from '../../../services/platform.js';
import { createRecordStorage } from '../../../services/recordStorage.js';
import { createSafeStorage } from '../../../services/safeStorage.js';

const [car, door] = [{ id: 'car' }, { id: 'door' }];

function openDisk(values = new Map(), fails = () => false) {
    const failOr = (work) => async (key, value) =>
        fails(key) ? Promise.reject(new Error('Disk error')) : work(key, value);
    const disk = {
        getAllKeys: async () => [...values.keys()],
        getItem: failOr((key) => values.get(key) ?? null),
        setItem: jest.fn(failOr((key, value) => values.set(key, value))),
        removeItem: async (key) => values.delete(key),
    };
    return { values, disk, storage: createRecordStorage(createSafeStorage(disk, () => {})) };
}

async function savedDisk() {
    const opened = openDisk();
    await opened.storage.setItem('devices', { byId: { car, door }, at: 1 });
    return opened;
}

beforeEach(() => {
    jest.useFakeTimers();
    provide({ logger: { error: jest.fn() } });
});

test('a change writes only the record that changed, and everything opens again', async () => {
    const { values, disk, storage } = await savedDisk();
    const moved = { ...car, speedKmh: 40 };
    disk.setItem.mockClear();
    await storage.setItem('devices', { byId: { car: moved, door }, at: 2 });
    expect(disk.setItem.mock.calls.map(([key]) => key)).toEqual(['devices:car', 'devices']);
    expect(await openDisk(values).storage.getItem('devices')).toEqual({ byId: { car: moved, door }, at: 2 });
});

test('a dropped record leaves the disk, and so does every one when the slice is removed', async () => {
    const { values, storage } = openDisk((await savedDisk()).values);
    await storage.getItem('devices');
    await storage.setItem('devices', { byId: { door }, at: 2 });
    expect([...values.keys()].sort()).toEqual(['devices', 'devices:door']);
    await storage.removeItem('devices');
    expect(values.size).toBe(0);
});

test('a slice that could not be read keeps its records', async () => {
    const { values } = await savedDisk();
    const before = [...values];
    const { storage } = openDisk(values, (key) => key === 'devices');
    const reading = storage.getItem('devices');
    await jest.advanceTimersByTimeAsync(1000);
    expect(await reading).toBeNull();
    await storage.setItem('devices', { byId: {} });
    expect([...values]).toEqual(before);
});

test('the stored time does not get ahead of a record that could not be written', async () => {
    const { values, storage } = openDisk((await savedDisk()).values, (key) => key === 'devices:gas');
    await storage.getItem('devices');
    await storage.setItem('devices', { byId: { car, door, gas: { id: 'gas' } }, at: 2 });
    expect((await openDisk(values).storage.getItem('devices')).at).toBe(1);
});
