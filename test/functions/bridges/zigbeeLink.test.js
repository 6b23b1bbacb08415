/** The link to Zigbee2MQTT, message by message, where that misbehaves. The broker is stood in for, so no socket opens. */
import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';

import { ZigbeeLink } from '../../../bridge/zigbee/ZigbeeLink.js';
import { unboxZigbeeDevice } from '../../../dev/devices/bridge/zigbeeDevices.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';

const STARTED_AT = Date.UTC(2027, 0, 9, 2);
const SET_UP = { advanced: { last_seen: 'epoch' }, availability: { enabled: true } };

/** Connects a link that has one smoke alarm, of which it has stored this `memory`. */
async function connectLink(t, memory = {}) {
    t.mock.timers.enable({ apis: ['setTimeout', 'setInterval', 'Date'], now: STARTED_AT });
    const [requests, heard] = [[], []];
    const client = Object.assign(new EventEmitter(), {
        ...{ connected: true, subscribe: () => {}, endAsync: async () => {} },
        publishAsync: async (topic, text) =>
            void requests.push({ name: topic.split('request/')[1], ...JSON.parse(text) }),
    });
    const file = { data: { 'device 0x01': memory }, save: async () => {} };
    const link = new ZigbeeLink({
        connect: () => client,
        topic: 'z',
        file,
        log: (_doing, error) => assert.fail(error),
    });
    link.on('heard', (_id, reading, { isInferred = false }) => heard.push({ ...reading, isInferred }));
    t.after(() => link.stop());
    await link.start();
    client.emit('connect');

    const say = (name, message, retain = false) =>
        client.emit('message', `z/${name}`, JSON.stringify(message), { retain });
    const { definition } = unboxZigbeeDevice('smoke');
    say('bridge/devices', [{ ieee_address: '0x01', friendly_name: 'Landing', definition }], true);
    return { link, say, requests, heard };
}

test('a Zigbee2MQTT whose environment overrules its settings is restarted only once', async (t) => {
    const { say, requests } = await connectLink(t);
    say('bridge/info', { config: { ...SET_UP, availability: { enabled: false } } }, true);
    let restarts = 0;
    for (let minute = 0; minute < 60; minute++) {
        for (const { name, transaction } of requests.splice(0)) {
            say(`bridge/response/${name}`, { status: 'ok', transaction, data: { restart_required: true } });
            if (name !== 'restart') continue;
            restarts++;
            for (const state of ['offline', 'online']) say('bridge/state', { state });
        }
        t.mock.timers.tick(MINUTE_MS);
    }
    assert.equal(restarts, 1);
});

test('the late "offline" of a dropped connection does not outlast a Zigbee2MQTT that answers', async (t) => {
    const { link, say, requests } = await connectLink(t);
    for (const state of ['online', 'offline']) say('bridge/state', { state });
    requests.length = 0;
    t.mock.timers.tick(MINUTE_MS);
    assert.deepEqual([link.isReady, requests[0]?.name], [false, 'health_check']);
    say('bridge/response/health_check', { status: 'ok', data: { healthy: true } });
    assert.equal(link.isReady, true);
});

for (const [what, lastSeen, expected] of [
    ['new smoke is heard', STARTED_AT, [{ smoke: true, isInferred: false }]],
    ['remembered smoke is not heard', STARTED_AT + MINUTE_MS / 2, []],
]) {
    test(`when a power cut has put the clock back, ${what} while Zigbee2MQTT starts`, async (t) => {
        const { say, heard } = await connectLink(t, { lastSeen: STARTED_AT + HOUR_MS });
        say('bridge/state', { state: 'online' });
        say('bridge/info', { config: SET_UP });
        say('Landing', { smoke: true, last_seen: lastSeen });
        assert.deepEqual(heard, expected);
    });
}

for (const [what, advanced, isInferred] of [
    ['may be remembered', {}, true],
    ['is new if Zigbee2MQTT is set to repeat nothing', { cache_state_send_on_startup: false }, false],
    ['is new if no settings have been published', null, false],
]) {
    test(`an undated first message after a start ${what}`, async (t) => {
        const { say, heard } = await connectLink(t);
        say('bridge/state', { state: 'online' });
        if (advanced) say('bridge/info', { config: { advanced } });
        say('Landing', { smoke: true });
        assert.deepEqual(heard, [{ smoke: true, isInferred }]);
    });
}
