import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';

import { isPreview } from '../../../functions/features/hardware/previews.js';
import { newHousehold } from '../../support/household.js';
import { addOwn } from '../../support/ownHardware.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const named = (agent, headers) => ({ 'user-agent': agent, ...headers });

const CHROME = 'Mozilla/5.0 (Linux; Android 14) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/130.0 Safari/537.36';
const SHELLY = named('PlusSmoke/1.4.4 (ShellyOS)');
const NAMELESS_APP = named('Dalvik/2.1.0 (Linux; U; Android 14; SM-A546E)');

const PREVIEWS = [
    named('WhatsApp/2.23.20.0 A'),
    named('WhatsApp/2'),
    named('TelegramBot (like TwitterBot)'),
    named('GoogleMessages/20.2 facebookexternalhit/1.1 Facebot Twitterbot/1.0'),
    named(`${CHROME} Google-PageRenderer Google (+https://developers.google.com/+/web/snippet/)`),
    named('Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)'),
    named('Mozilla/5.0 (compatible; Discordbot/2.0; +https://discordapp.com)'),
    named('Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5'),
    named('Viber/14.0 CFNetwork'),
    named('Unheard-of/1.0', { range: 'bytes=0-32768' }),
    named('Unheard-of/1.0', { 'sec-fetch-dest': 'document' }),
    named(CHROME, { accept: 'text/html,*/*' }),
    named(CHROME, { 'accept-language': 'en-NG' }),
];

const HARDWARE = [
    SHELLY,
    {},
    named('Shelly/20231107-162243/v1.14.1-rc1-g0617c15 (SHGS-1)'),
    named('ESP32HTTPClient', { 'accept-encoding': 'identity;q=1,chunked;q=0.1,*;q=0' }),
    named('ESPHome/2024.6.0 (https://esphome.io)'),
    named('Java/11.0.14', { accept: 'text/html, image/gif, image/jpeg, *; q=.2, */*; q=.2' }),
    named('Mozilla/5.0', { accept: 'text/html' }),
    named('SwitchBot/1.0'),
    NAMELESS_APP,
];

/** Not `fetch`, which adds headers of its own. */
async function call(url, headers, method = 'GET') {
    const [response] = await once(request(url, { method, headers }).end(), 'response');
    return response.resume().statusCode;
}

test('nothing that hardware sends is taken for a preview', () => {
    for (const headers of HARDWARE) assert.equal(isPreview({ method: 'GET', headers }), false, headers['user-agent']);
});

test('a preview neither raises, tests nor clears an alarm', async () => {
    const home = await newHousehold(world);
    const { address, path } = await addOwn(home, 'smokeAlarm', world);
    async function assertUnmoved(event) {
        const before = await world.read(path);
        for (const headers of PREVIEWS)
            assert.equal(await call(`${address}/${event}`, headers), 403, headers['user-agent']);
        assert.equal(await call(`${address}/${event}`, {}, 'HEAD'), 405);
        assert.deepEqual(await world.read(path), before);
    }
    for (const event of ['alarm', 'test']) await assertUnmoved(event);
    assert.deepEqual(home.pushes(), []);
    assert.equal(await call(`${address}/alarm`, {}), 200);
    assert.equal(home.pushes().length, 1);
    await assertUnmoved('clear');
});

test('once a Shelly has called, a nameless preview does nothing, and another relay can still take over', async () => {
    const { address, path } = await addOwn(await newHousehold(world), 'smokeAlarm', world);
    async function statusAfter(event, headers) {
        await call(`${address}/${event}`, headers);
        return (await world.read(path)).detector.status;
    }
    assert.equal(await statusAfter('test', SHELLY), 'normal');
    assert.equal(await statusAfter('alarm', NAMELESS_APP), 'normal');
    assert.equal(await statusAfter('alarm', SHELLY), 'alarm');
    assert.equal(await statusAfter('clear', named('Go-http-client/2.0')), 'alarm');
    assert.equal(await statusAfter('clear', SHELLY), 'normal');
    assert.equal(await statusAfter('alarm', named('ESP32HTTPClient')), 'alarm');
    assert.equal(await statusAfter('clear', named('ESP32HTTPClient')), 'normal');
});

test('a preview of a tracker’s address neither moves it nor makes it look alive', async () => {
    const home = await newHousehold(world);
    const [phone, wired] = [await addOwn(home, 'sparePhone', world), await addOwn(home, 'wiredTracker', world)];
    const report = `${phone.address}?id=1&lat=6.45&lon=3.39`;
    for (const headers of PREVIEWS) for (const url of [report, wired.address]) await call(url, headers);
    for (const query of ['', '?speedUnit=kmh', '?id=1&lat={0}&lon={1}'])
        await call(phone.address + query, NAMELESS_APP);
    for (const { path } of [phone, wired]) assert.equal((await world.read(path)).lastSeenAt, null);
    await call(report, NAMELESS_APP);
    assert.equal((await world.read(phone.path)).online, true);
});
