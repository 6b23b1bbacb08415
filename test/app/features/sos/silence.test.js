import { ringForAlarms } from '../../../../features/incidents/services/ringForAlarms.js';
import { optionsChosen, sosCancelled, sosTapped } from '../../../../features/sos/slice.js';
import { pushArrived } from '../../../../services/pushService.js';
import { storeAfter } from '../../../support/renderScreen.jsx';

const TAP = sosTapped({ id: 'tonight', startedAt: 1 });
const SOURCE = { deviceId: 'device-id', deviceKind: 'doorSensor', name: 'Front door', since: String(Date.now()) };

const ring = (kind, number) =>
    pushArrived({ ...SOURCE, level: 'alarm', incidentId: 'incident-id', kind, round: '1', ring: String(number) });

/** Whether each notification that the actions raised was silent, and how many were withdrawn. */
async function notificationsAfter(actions) {
    const store = storeAfter();
    const [show, withdraw] = [jest.fn(async () => {}), jest.fn()];
    ringForAlarms(store, { show, withdraw });
    for (const action of actions) await store.dispatch(action);
    return { silent: show.mock.calls.map(([{ silent }]) => silent), withdrawn: withdraw.mock.calls.length };
}

test.each([
    ['breakIn', false, true],
    ['theft', false, true],
    ['gas', false, false],
    ['smoke', false, false],
    ['carbonMonoxide', false, false],
    ['gas', true, true],
])('a %s alarm during an SOS that is discreet: %s, is silent: %s', async (kind, discreet, silent) => {
    const actions = [optionsChosen({ discreet }), TAP, ring(kind, 1)];
    expect(await notificationsAfter(actions)).toEqual({ silent: [silent], withdrawn: 0 });
});

test('tapping SOS stops an alarm that is ringing, and it rings again once the SOS is over', async () => {
    expect(await notificationsAfter([ring('breakIn', 1), TAP])).toEqual({ silent: [false], withdrawn: 1 });
    const actions = [TAP, ring('breakIn', 1), sosCancelled(2), ring('breakIn', 2)];
    expect((await notificationsAfter(actions)).silent).toEqual([true, false]);
});
