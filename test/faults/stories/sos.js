import { countdownHandedOver, sosCancelled, sosEnded } from '../../../features/sos/slice.js';
import { findLink } from '../../../functions/features/sos/links.js';
import { userPath } from '../../../functions/shared/paths.js';
import { COUNTDOWN_MS } from '../../../functions/shared/sos.js';
import { unpackTrail } from '../../../functions/shared/sosTrail.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createSosPhone } from '../../support/sosPhone.js';

const SAFETY_PIN = '2580';
const FIX_EVERY_TICKS = 5;

// Each position is one step further north, so that its latitude tells when it was truly taken.
const latOf = (step) => 6 + step / 1000;
const stepOf = (lat) => Math.round((lat - 6) * 1000);

/** The app's own SOS runner, pocketed and killed. Every SOS reaches every contact, and takes no position after its end. */
export async function sos({ dice, time, weather, cloud, events, owner, check, note, nowAndThen }) {
    const contacts = Array.from({ length: dice.between(1, 3) }, (_, index) => `+234803000010${index}`);
    for (const phone of contacts) await owner.call('contacts.save', { id: dice.id(), name: 'Contact', phone });
    await owner.call('account.setSafetyPin', { pin: SAFETY_PIN });

    const phone = createSosPhone({ call: owner.sos, now: time.now(), afterEachStep() {} });
    const underway = () => phone.state().sos.session;
    const truths = new Map();
    const takenAt = [];
    let asleepUntil = 0;

    async function tick(count) {
        time.after(SECOND_MS, () => tick(count + 1));
        if (time.now() < asleepUntil) return phone.jump(SECOND_MS);
        await phone.pass(SECOND_MS, SECOND_MS);
        if (count % FIX_EVERY_TICKS > 0) return;
        if (!underway()) check('sosStops', !phone.location.listener, 'Location is on with no SOS underway.');
        phone.feelFix({ lat: latOf(takenAt.push(time.now()) - 1) });
    }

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
        asleepUntil = time.now() + dice.between(0, MINUTE_MS);
    }

    function begin() {
        phone.tap();
        truths.set(underway().id, { shareToken: underway().shareToken });
        for (const deed of [pocket, cancel]) {
            if (dice.chance(0.25)) time.after(dice.between(0, COUNTDOWN_MS), () => act(deed));
        }
    }

    function end() {
        noteEnd(underway().id);
        phone.store.dispatch(sosEnded({ at: phone.now() }));
    }

    const endElsewhere = () => owner.sos('sos.end', { id: underway().id, pin: SAFETY_PIN }).catch(() => {});

    function act(deed) {
        note(`SOS: ${deed.name}`);
        deed();
    }

    const sessions = `${userPath(owner.uid, 'sosSessions')}/`;
    events.on('write', (path, data) => {
        if (!path.startsWith(sessions) || !data) return;
        const [id] = path.slice(sessions.length).split('/');
        if (data.status) truths.get(id).stored = data;
        if (data.status === 'ended') noteEnd(id);
        const { endedAt } = truths.get(id);
        for (const lat of [data.lastLat, ...unpackTrail(data.points).map((point) => point.lat)]) {
            const lateMs = takenAt[stepOf(lat)] - endedAt;
            if (lat && endedAt)
                check('sosStops', lateMs <= 0, `SOS ${id} holds a position from ${lateMs} ms after its end.`);
        }
    });

    tick(0);
    nowAndThen(dice.pick([15, 45]), () => {
        if (weather.strikes('clockWrong', 'phone')) phone.jump(weather.clockErrorMs() + time.now() - phone.now());
        if (weather.strikes('appKilled', 'phone')) phone.restart();
        if (!underway()) act(begin);
        else if (underway().status === 'active' && dice.chance(0.3)) act(dice.pick([end, end, endElsewhere]));
    });

    function checkTexts(contact) {
        const texts = cloud.sent.filter(({ to }) => to === contact).map(({ body }) => body);
        // One that ends while another is active is told without its link, whose page would say "ended".
        let linkless = texts.filter((text) => text.includes('STILL ACTIVE')).length;
        for (const [id, { shareToken, cancelled, stored }] of truths) {
            if (cancelled) continue;
            const told = texts.some((text) => text.includes(shareToken)) || (stored?.endedAt && linkless-- > 0);
            check('sosReaches', told, `${contact} never heard of SOS ${id}.`);
            const state = stored?.contacts.find(({ phone }) => phone === contact)?.state;
            check('sosReaches', state === 'sent', `The text of SOS ${id} to ${contact} still shows as ${state}.`);
        }
    }

    return async () => {
        contacts.forEach(checkTexts);
        for (const [id, { shareToken, cancelled }] of truths) {
            const link = await findLink({ store: cloud.store, clock: time }, shareToken);
            check('sosReaches', cancelled || link, `The link of SOS ${id} does not work.`);
        }
    };
}
