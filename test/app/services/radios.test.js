import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { provide } from '../../../services/platform.js';

// Both libraries' own JavaScript runs, over native halves that answer as their Kotlin and Swift do.
const resolving = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));
const ble = resolving('createClient', 'state', 'startDeviceScan', 'stopDeviceScan', 'addListener', 'removeListeners');
const esp = resolving('createESPDevice', 'connect', 'scanWifiList', 'provision', 'disconnect');
NativeModules.BlePlx = Object.assign(ble, { ScanEvent: 'ScanEvent', StateChangeEvent: 'StateChangeEvent' });
NativeModules.EspIdfProvisioning = esp;

const { bluetooth } = require('../../../services/phone/bluetooth.js');
const { provisioning } = require('../../../services/phone/provisioning.js');

const permit = (answer) => jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({ any: answer });

beforeEach(() => {
    permit('granted');
    ble.state.mockResolvedValue('PoweredOn');
});

test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'bluetoothDenied'],
    ['Unsupported', 'noBluetooth'],
])('Bluetooth that is %s fails as %s', async (state, reason) => {
    ble.state.mockResolvedValue(state);
    await expect(provisioning.prepare('ble')).rejects.toMatchObject({ reason });
});

test('only Android is asked before joining a hotspot', async () => {
    permit('denied');
    const reason = await provisioning.prepare('softap').catch((error) => error.reason);
    expect(reason).toBe(Platform.select({ android: 'localNetworkDenied' }));
});

test('a scan passes over readings with no signal strength, and says when Location is off', async () => {
    const [onFound, onFailure] = [jest.fn(), jest.fn()];
    await bluetooth.prepare();
    const stop = bluetooth.scan(onFound, onFailure);
    for (const rssi of [127, null, -60]) DeviceEventEmitter.emit('ScanEvent', [null, { localName: 'Lock', rssi }]);
    DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode: 601 }), null]);
    await stop();
    expect(onFound.mock.calls).toEqual([[{ name: 'Lock', rssi: -60 }]]);
    expect(onFailure.mock.lastCall[0].reason).toBe('locationOff');
    expect(ble.stopDeviceScan).toHaveBeenCalled();
});

test('a scan logs a failure that has no words of its own, but not Bluetooth going off', async () => {
    const logger = { error: jest.fn() };
    provide({ logger });
    await bluetooth.prepare();
    const stop = bluetooth.scan(jest.fn(), jest.fn());
    const [poweredOff, cannotStart] = [102, 600].map((errorCode) => JSON.stringify({ errorCode }));
    for (const failure of [poweredOff, cannotStart]) DeviceEventEmitter.emit('ScanEvent', [failure, null]);
    ble.stopDeviceScan.mockRejectedValueOnce(new Error(poweredOff));
    await stop();
    expect(logger.error.mock.calls.map(([error]) => error.errorCode)).toEqual([600]);
});

test('the code is the proof of possession, and the network goes as typed', async () => {
    const session = provisioning.open({ transport: 'softap', name: 'Maigadi-Camera' });
    await session.connect('Y3DY87J279NX');
    await session.sendNetwork({ ssid: 'Shop MiFi ', password: ' spaces count ' });
    session.close();
    expect(esp.createESPDevice).toHaveBeenCalledWith('Maigadi-Camera', 'softap', 2, 'Y3DY87J279NX', '', 'maigadi');
    expect(esp.provision).toHaveBeenCalledWith('Maigadi-Camera', 'Shop MiFi ', ' spaces count ');
    expect(esp.disconnect).toHaveBeenCalledWith('Maigadi-Camera');
});

test('a scan says which networks need no password, and on Android is where a wrong code shows', async () => {
    const session = provisioning.open({ transport: 'softap', name: 'Maigadi-Camera' });
    esp.scanWifiList.mockResolvedValueOnce([0, 3].map((auth) => ({ ssid: 'Home', rssi: -50, auth })));
    expect((await session.listNetworks()).map(({ isOpen }) => isOpen)).toEqual([true, false]);
    esp.scanWifiList.mockRejectedValueOnce(new Error('Failed to create session.'));
    await expect(session.listNetworks()).rejects.toMatchObject({ reason: 'wrongCode' });
});

test('a hotspot that is joined after its session was closed is left at once, before the next try begins', async () => {
    let join;
    esp.connect.mockReturnValueOnce(new Promise((resolve) => (join = resolve)));
    const session = provisioning.open({ transport: 'softap', name: 'Maigadi-Camera' });
    session.connect('Y3DY87J279NX');
    session.close();
    esp.disconnect.mockClear();

    const hangUpsBeforeNextTry = provisioning.prepare('softap').then(() => esp.disconnect.mock.calls.length);
    setTimeout(join);
    expect(await hangUpsBeforeNextTry).toBe(1);
});

test.each([
    ['AUTH_FAILED', 'wrongPassword'],
    ['NETWORK_NOT_FOUND', 'noSuchNetwork'],
    ['Failed to create session.', 'wrongCode'],
    ['Wi-Fi status: authentication error', 'wrongPassword'],
    ['Wi-Fi status: network not found', 'noSuchNetwork'],
    ['Failed to initialise session with the device', 'wrongCode'],
    ['DEVICE_DISCONNECTED', 'joinFailed'],
])('the device’s %s fails as %s', async (words, reason) => {
    esp.provision.mockRejectedValueOnce(new Error(words));
    const session = provisioning.open({ transport: 'ble', name: 'Maigadi-Lock-1A2B' });
    await expect(session.sendNetwork({ ssid: 'Home', password: '' })).rejects.toMatchObject({ reason });
});
