import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { coordinatesOf } from '../../../functions/shared/geo.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { drive, north } from '../../support/drives.js';
import { DESCRIPTION, homeWithCar, ringsOf, titlesOf } from '../../support/homeWithCar.js';
import { HOUSEHOLD_PIN as pin } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

async function open(url) {
    const response = await fetch(`${world.url}/s/${url.split('/').at(-1)}?view=trail`);
    return { status: response.status, page: await response.text() };
}

test('its page has the description, the live position, and the trail since the theft alone', async () => {
    const { home, car } = await homeWithCar(world);
    await world.pass(3 * HOUR_MS);
    await car.sync({
        positions: drive(world.now() - 2 * HOUR_MS, [
            { kmh: 36, seconds: 200 },
            { kmh: 0, seconds: 10 },
        ]),
    });
    const { url } = await car.act('reportStolen', DESCRIPTION);
    for (const metres of [2100, 2250, 2400]) await car.isAt(metres, 54);
    await world.pass(5 * SECOND_MS);
    const { page } = await open(url);
    const shown = ['Silver Toyota &lt;b&gt;Corolla, LND 482 KJ', coordinatesOf(north(2400)), '5 s ago', '54 km/h'];
    for (const words of [...shown, 'tel:+2348030000009']) assert.ok(page.includes(words), words);
    assert.equal(/class="trail" points="([^"]+)/.exec(page)[1].split(' ').length, 3);
    assert.ok(!page.includes(home.phone));
    assert.equal((await car.act('reportStolen', { ...DESCRIPTION, colour: 'Grey' })).url, url);
});

test('each stop rings to offer a cut, which is never made unasked or at speed', async () => {
    const { home, car } = await homeWithCar(world);
    await car.driveOff();
    await car.act('reportStolen', DESCRIPTION);
    assert.deepEqual(ringsOf(home), []);
    assert.deepEqual((await car.isAt(400)).desired, []);
    assert.match(ringsOf(home)[0], /It has stopped\. Cut the engine\?/);

    await car.isAt(500, 45);
    await assert.rejects(car.act('commandEngine', { action: 'cut' }), { reason: 'tooFast' });
    await world.pass(MINUTE_MS);
    assert.match(`${ringsOf(home)[1]} ${home.texts()[0]}`, /drove on.*drove on/);
    await car.isAt(1200);
    assert.match(ringsOf(home)[2], /It has stopped/);
    assert.equal((await car.act('commandEngine', { action: 'cut' })).status, 'sent');
});

test('a tracker that is never heard from again is missed', async () => {
    const { home, car } = await homeWithCar(world, { heartbeatSec: 20 });
    await car.act('reportStolen', DESCRIPTION);
    await world.pass(2 * MINUTE_MS);
    assert.deepEqual(titlesOf(home), ['Reported stolen', 'Tracker went silent during a theft']);
});

test('its link ends when it is stopped, when the car is back, when its holder is shut out, and in a week', async () => {
    const { home, car, callWithPin } = await homeWithCar(world);
    const share = (shownTo) => callWithPin('homes.shareDevice', { deviceId: car.id, shownTo });
    const family = await home.addMember('family');
    const urls = [];
    for (const end of [
        () => car.act('stopStolenLink', { pin }),
        () => car.act('disarm', { pin }),
        () => share('owner'),
        () => world.setClock(world.now() + 7 * DAY_MS),
        () => callWithPin('homes.removeMember', { homeId: home.uid, memberId: family.uid }),
    ]) {
        await share('family');
        urls.unshift((await car.act('reportStolen', DESCRIPTION, family)).url);
        const statuses = () => Promise.all(urls.map(async (url) => (await open(url)).status));
        assert.deepEqual(
            await statuses(),
            urls.map((_url, index) => (index === 0 ? 200 : 404)),
        );
        await end();
        assert.match((await open(urls[0])).page, /This link has ended/);
    }
});

test('each person has their own link, so shutting one out ends only theirs, whoever reported it', async () => {
    const { home, car, callWithPin } = await homeWithCar(world);
    const [spouse, driver] = [await home.addMember('family'), await home.addMember('family')];
    await home.addMember('staff');
    await car.share('everybody');
    const { url } = await car.act('reportStolen', DESCRIPTION);
    const links = await world.list(`${car.path}/stolenLinks`);
    const urls = [home, spouse, driver].map(({ uid }) => links.find(({ id }) => id === uid).url);
    assert.deepEqual([links.length, new Set(urls).size, urls[0]], [3, 3, url]);
    assert.doesNotMatch(JSON.stringify([await car.read(), await world.list(`${car.path}/vehicle`)]), /\/s\//);

    const statuses = () => Promise.all(urls.map(async (each) => (await open(each)).status));
    assert.deepEqual(await statuses(), [200, 200, 200]);
    await callWithPin('homes.removeMember', { homeId: home.uid, memberId: driver.uid });
    assert.deepEqual(await statuses(), [200, 200, 404]);
    await home.call('homes.setRole', { homeId: home.uid, memberId: spouse.uid, role: 'staff', pin });
    assert.deepEqual(await statuses(), [200, 404, 404]);
});
