import { ringForAlarms } from '../../../../features/incidents/services/ringForAlarms.js';
import { optionsChosen, sosCancelled, sosTapped } from '../../../../features/sos/slice.js';
import { HOUR_MS } from '../../../../functions/shared/time.js';
import { pushArrived } from '../../../../services/pushService.js';
import { storeAfter } from '../../../support/renderScreen.jsx';

const SOURCE = { deviceId: 'device-id', deviceKind: 'doorSensor', name: 'Front door', since: String(Date.now()) };

const DISCREET = optionsChosen({ discreet: true });

const tapSos = (startedAt = Date.now()) => sosTapped({ id: 'tonight', startedAt });

const ring = (kind, number) =>
    pushArrived({ ...SOURCE, level: 'alarm', incidentId: 'incident-id', kind, round: '1', ring: String(number) });

function notificationsAfter(actions) {
    const [store, show] = [storeAfter(), jest.fn(async () => {})];
    ringForAlarms(store, { show });
    actions.forEach((action) => store.dispatch(action));
    return show.mock.calls.map(([{ silent }]) => (silent ? 'silent' : 'loud'));
}

test.each([
    ['breakIn', 'an ordinary', 'loud'],
    ['breakIn', 'a discreet', 'silent'],
    ['theft', 'a discreet', 'silent'],
    ['gas', 'a discreet', 'loud'],
    ['smoke', 'a discreet', 'loud'],
    ['carbonMonoxide', 'a discreet', 'loud'],
])('a %s alarm during %s SOS is %s', (kind, sos, expected) => {
    const chosen = optionsChosen({ discreet: sos === 'a discreet' });
    expect(notificationsAfter([chosen, tapSos(), ring(kind, 1)])).toEqual([expected]);
});

test('a discreet SOS silences an alarm that is ringing, and it rings again once the SOS is over', () => {
    const actions = [DISCREET, ring('breakIn', 1), tapSos(), sosCancelled(Date.now())];
    expect(notificationsAfter(actions)).toEqual(['loud', 'silent', 'loud']);
});

test('an SOS that has been on for two hours silences nothing', () => {
    expect(notificationsAfter([DISCREET, tapSos(Date.now() - 2 * HOUR_MS), ring('breakIn', 1)])).toEqual(['loud']);
});
