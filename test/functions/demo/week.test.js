import '../../support/serverEnvironment.js';

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEMO } from '../../../dev/demo/account.js';
import { liveTheWeek } from '../../../dev/demo/week.js';
import { createFakeMediaStore } from '../../support/fakeWorld.js';

const people = [
    { ...DEMO, uid: 'uid-of-amina' },
    { ...DEMO.spouse, uid: 'uid-of-emeka' },
];

const OPENED_AT = {
    'in the middle of a school run': '2027-01-11T07:20+01:00',
    'in the small hours of a Sunday': '2027-01-10T00:03+01:00',
    'late on a Friday': '2027-01-15T23:40+01:00',
};

for (const [when, time] of Object.entries(OPENED_AT)) {
    test(`the demo has a full week behind it, and is calm, when it is started ${when}`, async () => {
        const [now, mediaStore] = [Date.parse(time), createFakeMediaStore()];
        const { documents, devices } = await liveTheWeek({ people, clock: { now: () => now }, mediaStore });
        const all = (collection) =>
            documents
                .filter(({ path }) => !path.startsWith('vaults/') && path.split('/').at(-2) === collection)
                .map(({ data }) => data);
        const told = (type) => all('activity').filter((entry) => entry.type === type);

        assert.deepEqual(
            all('devices').map(({ name, online }) => [name, online]),
            DEMO.devices.map(({ name }) => [name, true]),
        );
        assert.equal(Object.values(devices).filter(({ listens }) => listens).length, DEMO.heldSyncs);
        const { whereabouts, arming } = all('devices').find(({ kind }) => kind === 'tracker').vehicle;
        assert.deepEqual([whereabouts.state, whereabouts.place.name, arming], ['parked', 'Home', null]);
        assert.equal(all('homes')[0].arming.mode, 'off');
        assert.deepEqual(all('incidents'), []);
        assert.deepEqual(
            all('jobs').filter(({ dueAt, failures }) => failures || dueAt <= now),
            [],
        );
        for (const { activityReadAt } of all('users'))
            assert.ok(all('activity').every(({ at }) => at <= activityReadAt));

        assert.ok(all('trips').length >= 18);
        assert.ok(all('accessEvents').length >= 20);
        assert.deepEqual(
            all('accessEvents').filter(({ result, clockWrong }) => result !== 'success' || clockWrong),
            [],
        );
        assert.deepEqual([told('outage').length, told('speeding').length, told('trackerSilent').length], [1, 1, 0]);
        assert.equal(told('outage')[0].data.devices.filter(({ backAt }) => backAt).length, 9);
        assert.equal(mediaStore.files.size, told('doorbell').length + told('motionSeen').length);
    });
}
