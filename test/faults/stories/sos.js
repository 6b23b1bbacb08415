import { countdownHandedOver, sosCancelled, sosEnded } from '../../../features/sos/slice.js';
import { userPath } from '../../../functions/shared/paths.js';
import { COUNTDOWN_MS, unpackTrail } from '../../../functions/shared/sos.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { sealWith } from '../../support/sosClient.js';
import { switchOnPhone } from '../world/phone.js';

const FIX_EVERY_TICKS = 5;
// A text leaves the link out if the SOS has been deleted, or if its page would say "ended" while there is still danger.
const TOLD_WITHOUT_LINK = /STILL ACTIVE|ended under threat|Someone ended an SOS|^Past SOS(?!.*http)/;

// Each position is one step further north, so that its latitude tells when it was truly taken.
const latOf = (step) => 6 + step / 1000;
const stepOf = (lat) => Math.round((lat - 6) * 1000);

/**
 * The app's own SOS runner, pocketed and killed. Every SOS reaches every contact, and stays over after its end. It
 * gives later stories the `phone`, and `events` hears "endTyped" `(id, pin)` and "endStored" `(session, cause)`.
 */
export function sos(world) {
    const { dice, time, weather, providers, cloud, events, owner, check, note } = world;
    const phone = (world.phone = switchOnPhone(world));
    const underway = () => phone.state().sos.session;
    const truths = new Map();
    const takenAt = [];
    let lastRaisedAt = 0;

    events.on('tick', (count) => {
        if (count % FIX_EVERY_TICKS > 0) return;
        if (!underway()) check('sosStops', !phone.location.listener, 'Location is on with no SOS underway.');
        phone.feelFix({ lat: latOf(takenAt.push(time.now()) - 1) });
    });

    function noteEnd(id) {
        truths.get(id).endedAt ??= time.now();
    }

    function cancel() {
        if (underway()?.status !== 'countdown') return;
        truths.get(underway().id).cancelled = true;
        noteEnd(underway().id);
        phone.store.dispatch(sosCancelled(phone.now()));
    }

    function pocket() {
        phone.store.dispatch(countdownHandedOver());
        phone.sleep(dice.between(0, MINUTE_MS));
    }

    function begin() {
        phone.tap();
        truths.set(underway().id, { shareToken: underway().shareToken });
        for (const deed of [pocket, cancel]) {
            if (dice.chance(0.25)) time.after(dice.between(0, COUNTDOWN_MS), () => act(deed));
        }
    }

    function end() {
        const [{ id }, pin] = [underway(), dice.pick(owner.pins)];
        noteEnd(id);
        events.emit('endTyped', id, pin);
        phone.store.dispatch(sosEnded({ at: phone.now(), seal: sealWith(owner.keychain, pin, id) }));
    }

    const endElsewhere = () => owner.sos('sos.end', { id: underway().id, pin: dice.pick(owner.pins) }).catch(() => {});

    function act(deed) {
        note(`SOS: ${deed.name}`);
        deed();
    }

    function onSession(truth, session, cause) {
        if (truth.stored?.status === 'ended') {
            check(
                'sosStops',
                session.status === 'ended' && (!truth.deleted || session.deletion),
                `SOS ${session.id} has come back.`,
            );
            truth.deleted ||= Boolean(session.deletion);
        } else if (session.status === 'ended') {
            noteEnd(session.id);
            truth.closedAt = time.now();
            events.emit('endStored', session, cause);
        } else if (session.status === 'active' && truth.stored?.status !== 'active') {
            lastRaisedAt = time.now();
        }
        truth.stored = session;
    }

    const sessions = `${userPath(owner.uid, 'sosSessions')}/`;
    events.on('write', (path, data, cause) => {
        if (!path.startsWith(sessions)) return;
        const [id] = path.slice(sessions.length).split('/');
        if (path === sessions + id) onSession(truths.get(id), data, cause);
        const { endedAt } = truths.get(id);
        const lats = [data.lastLat, ...unpackTrail(data.points).map((point) => point.lat)];
        for (const lat of lats.filter((each) => each && endedAt)) {
            const lateMs = takenAt[stepOf(lat)] - endedAt;
            check('sosStops', lateMs <= 0, `SOS ${id} holds a position from ${lateMs} ms after its end.`);
        }
    });
    events.on('delete', (path) => truths.forEach((truth, id) => (truth.deleted ||= path === sessions + id)));

    world.nowAndThen(dice.pick([15, 45]), () => {
        if (!phone.isOn) return;
        if (weather.strikes('clockWrong', 'phone')) phone.jump(weather.clockErrorMs() + time.now() - phone.now());
        if (weather.strikes('appKilled', 'phone')) phone.kill();
        if (!underway() && dice.chance(0.5)) owner.tap('contacts.drill');
        if (!dice.chance(0.4)) return;
        if (!underway()) act(begin);
        else if (underway().status === 'active') act(dice.pick([end, end, endElsewhere]));
    });
    events.once('storm', () => act(begin));

    function checkTexts({ phone: contact }) {
        const texts = providers.textsTo(contact).map(({ body }) => body);
        let linkless = texts.filter((text) => TOLD_WITHOUT_LINK.test(text)).length;
        for (const [id, { shareToken, cancelled, stored, deleted }] of truths) {
            const state = stored?.contacts.find((each) => each.phone === contact)?.state;
            // News of an SOS that is over gives way to a later one, which is checked in its turn.
            if (cancelled || (lastRaisedAt >= truths.get(id).closedAt && (deleted || state !== 'sent'))) continue;
            const told = texts.some((text) => text.includes(shareToken)) || (stored?.endedAt && linkless-- > 0);
            check('sosReaches', told, `${contact} never heard of SOS ${id}.`);
            check(
                'sosReaches',
                deleted || ['sent', 'unknown'].includes(state),
                `SOS ${id} still shows ${contact}'s text as ${state}.`,
            );
        }
    }

    async function lastCheck() {
        owner.contacts.forEach(checkTexts);
        for (const [id, { shareToken, cancelled, deleted }] of truths) {
            if (cancelled || deleted) continue;
            check('sosReaches', await cloud.openLink(shareToken), `The link of SOS ${id} does not work.`);
        }
    }

    return { lastCheck };
}
