import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { newHousehold } from './household.js';
import { BridgeRig } from '../../dev/devices/bridge/BridgeRig.js';
import { devicePath } from '../../functions/shared/paths.js';
import { DAY_MS, SECOND_MS } from '../../functions/shared/time.js';

const WAIT_LIMIT_MS = 60 * SECOND_MS;

/** Waits for `look` to give something, since a bridge works in its own time, and gives that. */
export async function until(look) {
    for (const startedAt = Date.now(); Date.now() - startedAt < WAIT_LIMIT_MS; await sleep(40)) {
        const found = await look();
        if (found) return found;
    }
    assert.fail(`This never came true: ${look}`);
}

/** The document at `path` in the test server `world`, and a wait for it to pass a test. */
function followed(world, path) {
    const read = () => world.read(path);
    async function becomes(test) {
        const [{ value }] = await Promise.allSettled([
            until(async () => [await read()].find((one) => one && test(one))),
        ]);
        return value ?? assert.fail(`${test} never came true of ${JSON.stringify(await read())}`);
    }
    return { path, read, becomes };
}

/** A household whose real bridge is online, with the Zigbee `models` paired to its radio. It keeps the server's time. */
export async function bridgedHome(t, world, models = []) {
    const home = await newHousehold(world);
    const rig = await BridgeRig.start({ serverUrl: world.url, uptimeMs: () => world.now() - Date.UTC(2027, 0) });
    t.after(() => rig.stop());
    const radios = {};
    for (const model of models) radios[model] = await rig.zigbee.add(model, `The ${model}`);
    await rig.powerOn();
    await rig.wakeZigbeeDevices();
    await rig.bridge.syncNow();
    const { pairingCode } = rig.bridge.identity;
    const { deviceId } = await home.call('devices.claim', { pairingCode, name: 'Hall bridge' });
    const deviceOf = (id) => ({ id, ...followed(world, devicePath({ ownerId: home.uid, id })) });
    const bridge = deviceOf(deviceId);
    await rig.bridge.syncNow();
    await bridge.becomes((stored) => stored.bridge.links.zigbee);

    /** Adds one found device of each of `kinds`, and gives them once they are online. */
    async function add(...kinds) {
        const foundOf = (stored) => kinds.map((kind) => stored.bridge.found.find((one) => one.kind === kind));
        const found = foundOf(await bridge.becomes((stored) => foundOf(stored).every(Boolean)));
        const devices = found.map(({ id, name }) => ({ foundId: id, name }));
        const added = (await home.call('bridges.addDevices', { deviceId, devices })).deviceIds.map(deviceOf);
        for (const device of added) await device.becomes(({ online }) => online);
        return added;
    }

    async function createPin(lock, fields) {
        const guest = {
            name: 'Chidi',
            pin: '048213',
            validFrom: world.now(),
            validTo: world.now() + DAY_MS,
            ...fields,
        };
        const { passwordId } = await home.call('locks.createPin', { deviceId: lock.id, ...guest });
        const password = followed(world, `${lock.path}/passwords/${passwordId}`);
        const answered = () =>
            password.becomes(({ asked, confirmed, refusal }) => refusal || confirmed?.rev === asked.rev);
        const ask = (verb, input) => home.call(`locks.${verb}Pin`, { deviceId: lock.id, passwordId, ...input });
        return { id: passwordId, ...password, ask, answered, change: (verb, input) => ask(verb, input).then(answered) };
    }

    /** Lets time pass while the bridge keeps its heartbeat. Only timers that are still due after its sync fire. */
    async function live(spanMs) {
        world.setClock(world.now() + spanMs);
        await rig.bridge.syncNow();
        rig.bridge.review();
        await world.pass(0);
    }

    const search = (details) => home.call('bridges.search', { deviceId, search: details });

    /** Gives the bridge a Matter device's sharing code, and gives the search once it has ended. */
    async function share(code) {
        const { searchId } = await search({ through: 'matter', code });
        const hasEnded = ({ id, status }) => id === searchId && ['done', 'failed'].includes(status);
        return (await bridge.becomes((stored) => hasEnded(stored.bridge.search))).bridge.search;
    }

    const titles = () => home.pushes().map(({ title }) => title);
    const logOf = (lock) => world.list(`${lock.path}/accessEvents`);
    return { home, rig, radios, bridge, add, createPin, live, search, share, titles, logOf };
}
