import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sweep } from '../../../functions/services/jobs.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { startMemoryServer } from '../../support/memoryServer.js';

const [OWNER, CONTACT] = ['+2348030000001', '+2348030000002'];
const NOW = Date.UTC(2027, 0, 8, 9);
const QUEUED_AT = NOW - MINUTE_MS;

const ALARM = 'Gas alarm: Kitchen at 09:59. Touch no switch. Get everyone out.';
const ALARM_PUSH = {
    ...{ key: 'push', channel: 'push', tag: 'gas-1', title: 'Gas alarm', body: ALARM, urgent: true },
    data: { deviceId: 'gas', level: 'alarm' },
    receipt: { type: 'detectors.pushOutcome', payload: { deviceId: 'gas' } },
};
const ALARM_MESSAGES = [
    ALARM_PUSH,
    { key: 'owner', channel: 'sms', toOwner: true, body: `Maigadi: ${ALARM}` },
    { key: 'neighbour', channel: 'sms', to: CONTACT, body: 'Maigadi: Gas alarm: Kitchen at 09:59. Or call 112.' },
];

const contactText = (kind, fields) => ({
    ...{ key: `ada:first:bola:${kind}`, channel: 'sms', to: CONTACT, body: kind, receipt: null },
    ...fields,
});

/** Stores `messages` as format 1 did, beside an account's `documents`, and lets the sweep find them. */
async function upgradeWith(t, messages, { vault, ...documents } = {}) {
    const { server, put, list } = startMemoryServer(t);
    await put('vaults/ada', { phone: OWNER, phones: { one: { trusted: true, pushToken: 'token' } }, ...vault });
    for (const [path, data] of Object.entries(documents)) await put(`users/ada/${path}`, data);
    for (const { ownerId = 'ada', ...message } of messages) {
        const payload = { tries: 3, queuedAt: QUEUED_AT, ...message };
        await put(`jobs/message:${message.key}`, { type: 'message', key: message.key, ownerId, payload, dueAt: NOW });
    }
    await sweep(server);
    assert.deepEqual(await list('jobs'), []);
    return { list, pushes: server.push.sent, textsTo: (phone) => server.sms.to(phone).map(({ body }) => body) };
}

const detectorThatIs = (kind, status) => ({
    kind,
    detector: { status, alarmSince: status === 'alarm' ? QUEUED_AT : null },
});

test('an alarm that still stands is pushed and texted as it was written', async (t) => {
    const stored = { 'devices/gas': detectorThatIs('gasDetector', 'alarm') };
    const { pushes, textsTo } = await upgradeWith(t, ALARM_MESSAGES, stored);
    assert.deepEqual([pushes[0].body, pushes[0].urgent, pushes[0].data], [ALARM, true, ALARM_PUSH.data]);
    assert.deepEqual([textsTo(OWNER), textsTo(CONTACT).length], [[`Maigadi: ${ALARM}`], 1]);
});

test('an alarm that is over is a quiet note to its owner alone, even while another kind of alarm stands', async (t) => {
    const { pushes, textsTo } = await upgradeWith(t, ALARM_MESSAGES, {
        'devices/gas': detectorThatIs('gasDetector', 'normal'),
        'devices/smoke': detectorThatIs('smokeDetector', 'alarm'),
    });
    const note = 'Earlier gas alarm: Kitchen at 09:59. It is over. Check the place.';
    assert.deepEqual([pushes[0].body, pushes[0].urgent], [note, false]);
    assert.deepEqual([textsTo(OWNER), textsTo(CONTACT)], [[`Maigadi: ${note}`], []]);
});

test('the alert of a running SOS goes, and the session shows it as sent', async (t) => {
    const receipt = { type: 'sos.textOutcome', payload: { userId: 'ada', id: 'first', contactId: 'bola' } };
    const { list, textsTo } = await upgradeWith(t, [contactText('alert', { receipt })], {
        'sosSessions/first': { status: 'active', contacts: [{ id: 'bola', state: 'retrying' }] },
    });
    assert.deepEqual(
        [textsTo(CONTACT), (await list('users/ada/sosSessions'))[0].contacts[0].state],
        [['alert'], 'sent'],
    );
});

const REASSURING = ['confirmed', 'drill', 'ended', 'past'];
const SINCE = {
    nothing: [{}, REASSURING],
    'a new SOS': [{ 'sosSessions/second': { status: 'active', lastHeardAt: NOW } }, []],
    'a duress warning': [{ vault: { threat: { at: NOW, phones: [CONTACT] } } }, []],
};
for (const [name, [stored, expected]] of Object.entries(SINCE)) {
    test(`with ${name} since they were written, ${expected.length} reassuring texts go`, async (t) => {
        const { textsTo } = await upgradeWith(
            t,
            REASSURING.map((kind) => contactText(kind)),
            stored,
        );
        assert.deepEqual(textsTo(CONTACT).sort(), expected);
    });
}

test('a duress warning always goes, and texts about what is over do not', async (t) => {
    const { textsTo } = await upgradeWith(t, [
        contactText('ended', { ownerId: null, body: 'warning' }),
        ...['alert', 'silence', 'missed'].map((kind) => contactText(kind)),
        contactText('drill', { queuedAt: NOW - HOUR_MS }),
    ]);
    assert.deepEqual(textsTo(CONTACT), ['warning']);
});
