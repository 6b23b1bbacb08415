/**
 * Loads what format 1 stored into today's functions. Each test of the file that imports this starts with an empty
 * database and the clock at the moment of the saving, and fails if the server logs a failure.
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, afterEach, beforeEach, mock } from 'node:test';

import { postJson } from '../../../dev/postJson.js';
import { URLS } from '../../../dev/thisCopy.js';
import { ownerClient } from '../../support/ownerClient.js';
import { startTestServer, toIdToken } from '../../support/testServer.js';

const readSaved = (name) => JSON.parse(readFileSync(new URL(`../saved/${name}.json`, import.meta.url)));

/** The server's documents by path, what each phone kept, and the secrets that people and devices hold. */
export const [documents, phones, keys] = ['documents', 'phones', 'keys'].map(readSaved);

/** What the server has asked of Traccar, as `{ url, headers, body }`. Traccar takes every command. */
export const traccarCalls = [];

async function outbound(url, { headers, body }) {
    traccarCalls.push({ url, headers, body: body && JSON.parse(body) });
    return { status: 200, text: '{}' };
}

export const world = await startTestServer({ outbound });

export const DOCUMENTS_PATH = `v1/projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;

/** Firmware written for format 1. It counts on from its last report, and remembers the `state` that it is given. */
function firmwareOf({ secret, boot, seq, state }) {
    function sync(report) {
        state = { ...state, ...report?.state };
        return postJson(`${world.url}/device/v1/sync`, { boot, seq: ++seq, ...report, state }, { token: secret });
    }
    async function obey(changes) {
        const { desired } = await sync();
        await sync({ state: changes, acks: desired.map(({ item, rev }) => ({ item, rev, ok: true })) });
        return desired;
    }
    return { sync, obey };
}

function deviceOf(owner, device) {
    const path = `users/${owner.uid}/devices/${device.id}`;
    return {
        ...device,
        ...(device.secret && firmwareOf(device)),
        path,
        url: device.address && world.url + device.address,
        read: () => world.read(path),
        list: (collection, options) => world.list(`${path}/${collection}`, options),
        call: (action, input, callId) => owner.call(action, { deviceId: device.id, ...input }, callId),
    };
}

const mapValues = async (object, change) =>
    Object.fromEntries(await Promise.all(Object.entries(object).map(async ([key, each]) => [key, await change(each)])));

async function accountOf({ sos, ...account }) {
    const { uid, phone } = account;
    const textsTo = (number) => () => world.sms.to(number).map(({ body }) => body);
    const signedIn = await mapValues(account.phones, async ({ id: phoneId, pushToken }) => {
        const session = toIdToken(await world.server.auth.createCustomToken(uid, { phoneId }));
        return ownerClient(world.url, { ...session, phone, pushToken, safetyPin: account.safetyPin });
    });
    return {
        ...account,
        ...signedIn.first,
        phones: signedIn,
        sessions: sos,
        devices: await mapValues(account.devices, (device) => deviceOf(signedIn.first, device)),
        removedDevice: account.removedDevice && deviceOf(signedIn.first, account.removedDevice),
        contacts: await mapValues(account.contacts, (contact) => ({ ...contact, texts: textsTo(contact.phone) })),
        texts: textsTo(phone),
        pushes: () => world.push.to(phone),
    };
}

// A duress warning names no account, but it quotes the account's number.
const belongsTo = (text, { uid, phone }) => text.includes(uid) || text.includes(phone);

const records = Object.entries(documents).map(([path, data]) => {
    const owner = Object.values(keys.accounts).find((account) => belongsTo(path + JSON.stringify(data), account));
    return { path, data, owner };
});

/**
 * Stores one saved account and sets the timers of its pending jobs. Gives its entry in `keys`, ready to `call` as its
 * first phone. `../README.md` says what each account holds.
 */
export async function load(name) {
    const account = keys.accounts[name];
    const own = records.filter(({ owner = account }) => owner === account);
    await world.server.store.commit(own);
    for (const { path, data } of own) {
        if (path.startsWith('jobs/')) await world.server.timers.at(data.dueAt, { type: data.type, key: data.key });
    }
    return accountOf(account);
}

/** The words on the page of a link, or null if the link is dead. `link` is its token, or a text that holds it. */
export async function openLink(link) {
    const response = await fetch(`${world.url}/s/${/(?:^|\/s\/)([\w-]{32})/.exec(link)[1]}`);
    return response.ok ? (await response.text()).replace(/<style[^]*?<\/style>|<[^>]*>/g, ' ') : null;
}

/** Exactly one of these texts or pushes says the words of `pattern`. Gives that one. */
export function assertToldOnce(messages, pattern) {
    const wordsOf = (message) => (message.body ? `${message.title}. ${message.body}` : message);
    const matches = messages.filter((message) => pattern.test(wordsOf(message)));
    assert.equal(matches.length, 1, `Expected ${pattern} once in ${JSON.stringify(messages.map(wordsOf), null, 1)}`);
    return matches[0];
}

await Promise.all(
    Object.values(keys.accounts).map(({ uid, phone }) => world.server.auth.createUser({ uid, phoneNumber: phone })),
);
// A cold emulator takes seconds over its first commit, which the server would log as a stuck connection.
await load('furnished');
const logged = mock.method(process.stderr, 'write').mock;

beforeEach(async () => {
    await fetch(`${URLS.firestore}/emulator/${DOCUMENTS_PATH}`, { method: 'DELETE' });
    for (const list of [world.sms.sent, world.push.sent, traccarCalls]) list.length = 0;
    world.sms.behaviour = world.push.behaviour = null;
    world.mediaStore.files.clear();
    for (const path of keys.mediaStore) await world.mediaStore.put(path, new Uint8Array([1, 2, 3]));

    world.loseTimers();
    world.setClock(keys.savedAt);
    logged.resetCalls();
});

afterEach(() => {
    const lines = logged.calls.map((call) => String(call.arguments[0]));
    // The server logs a slow answer from an emulator and carries on, which says nothing about the stored format.
    assert.deepEqual(
        lines.filter((line) => line.includes('"severity":"ERROR"') && !line.includes('"name":"TimeoutError"')),
        [],
    );
});

after(() => world.stop());
