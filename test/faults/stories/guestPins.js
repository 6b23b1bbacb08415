import { PinSlots } from '../../../dev/devices/PinSlots.js';
import { passwordStatus } from '../../../features/locks/utils/passwordStatus.js';
import { DAY_MS, lagosDayStart, MINUTE_MS } from '../../../functions/shared/time.js';
import { pairDevice } from '../world/firmware.js';

const DIGITS = ['0482139', '9051726', '1234568', '7730415'];
const CHANGES = ['freezePin', 'freezePins', 'unfreezePin', 'unfreezePins', 'revokePin', 'retryPin'];
const BRIEF_MS = 2 * MINUTE_MS;

/** What the app shows as the lock's own word: "Active", "Frozen", or "Revoked" under Past. */
const isConfirmed = ({ status, live }) => status === 'active' || status === 'frozen' || !live;

/** Dates and weekly hours that start or end within the next few minutes. Half of the shifts run overnight. */
function chooseLimits({ dice, time }) {
    const now = time.now();
    const minuteSoon = () => Math.floor((now - lagosDayStart(now)) / MINUTE_MS) + dice.between(-1, 3);
    // Today is a Friday. With Monday always in and Sunday always out, the server accepts every choice.
    const days = [1, ...[4, 5, 6].filter(() => dice.chance(0.6))];
    const weekly = { days, startMin: minuteSoon(), endMin: minuteSoon() };
    const dates = { validFrom: now + dice.pick([0, 0, MINUTE_MS]), validTo: now + 8 * DAY_MS };
    return { ...dates, ...dice.pick([{ validTo: now + BRIEF_MS }, { once: true }, { weekly }]) };
}

/**
 * Guests with every kind of PIN come and go at a lock with few slots. What the app shows as confirmed agrees with the
 * door, and in the end everything does.
 */
export async function guestPins(world) {
    const { dice, events, owner, check } = world;
    const door = new PinSlots(dice.between(2, DIGITS.length));
    const passwords = new Map();
    const [opened, extended] = [new Set(), new Set()];
    let [entries, boot, entryCount] = [[], 1, 0];

    function compare(password) {
        const [shown, atTheDoor] = [password.status, door.stateOf(password.id)];
        check('pinAgrees', shown === atTheDoor, `PIN ${password.id} shows ${shown}, but is ${atTheDoor} at the door.`);
    }

    const compareConfirmed = () => [...passwords.values()].filter(isConfirmed).forEach(compare);
    const wordsFor = (password, at) => passwordStatus(password, { online: true }, at).words;

    const lock = await pairDevice(world, {
        kind: 'lock',
        capabilities: ['oneTimePins', 'weeklyPins'],
        report(stamp) {
            // A power cut can take the entries that were waiting to be sent, but never the table of PINs.
            if (stamp.boot !== boot && dice.chance(0.5)) entries = [];
            boot = stamp.boot;
            return { state: { bolt: 'locked', usedPins: door.usedIds }, events: entries.slice(0, 100) };
        },
        delivered(report) {
            entries = entries.filter((entry) => !report.events.includes(entry));
        },
        obey({ item, value }) {
            const answer = door.apply(item.split(':')[1], value);
            compareConfirmed();
            return answer;
        },
    });

    /** The app is asked about the time on the lock's clock, since nobody can know that an offline clock is wrong. */
    function tryKeypad(digits) {
        const at = lock.now();
        const { passwordId, opens, reason } = door.match(digits, at) ?? {};
        const password = passwords.get(passwordId);
        if (!password) return;

        const words = wordsFor(password, at);
        const isUseOnItsWay = reason === 'used' && !password.used;
        if ((isConfirmed(password) || password.used) && !isUseOnItsWay) {
            const outcome = `PIN ${passwordId} reads "${words}", but the door ${opens ? 'opened' : 'stayed shut'}.`;
            check('pinOpensAsShown', opens === (words === 'Active'), outcome);
        }
        if (password.once) check('pinOpensOnce', !(opens && opened.has(passwordId)), `PIN ${passwordId} opened twice.`);

        if (opens) opened.add(passwordId);
        if (opens) door.noteOpening(passwordId);
        entries.push({
            boot,
            seq: ++entryCount,
            at,
            method: 'guestPin',
            result: opens ? 'success' : 'fail',
            passwordId,
        });
        lock.reportNow();
    }

    events.on('write', (path, password) => {
        if (!path.startsWith(`${lock.path}/passwords/`)) return;
        passwords.set(password.id, password);
        compareConfirmed();
    });

    lock.reportNow();
    world.nowAndThen(12, () => tryKeypad(dice.pick(DIGITS)));
    world.nowAndThen(dice.pick([10, 45]), () => {
        const live = [...passwords.values()].filter((password) => password.live);
        if (live.length === 0 || dice.chance(0.35)) {
            const guest = { deviceId: lock.id, name: 'Guest', pin: dice.pick(DIGITS), ...chooseLimits(world) };
            // A brief PIN is not retried, since its end could be past by then.
            const send = guest.once || guest.weekly ? owner.tap : owner.call;
            return send('locks.createPin', guest).catch(() => {});
        }
        const { id: passwordId, validTo } = dice.pick(live);
        const pins = { deviceId: lock.id, passwordId, passwordIds: live.map(({ id }) => id) };
        if (extended.has(passwordId) || dice.chance(0.8)) return owner.tap(`locks.${dice.pick(CHANGES)}`, pins);
        extended.add(passwordId);
        owner.tap('locks.extendPin', { ...pins, validTo: validTo + DAY_MS });
    });

    function lastCheck() {
        for (const password of passwords.values()) {
            // A PIN that a full lock refused waits for the owner, and must not be at the door.
            compare({ ...password, ...(password.refusal && { status: 'revoked' }) });
            const [words, isUsedUp] = [wordsFor(password, lock.now()), password.once && opened.has(password.id)];
            check('pinOpensOnce', (words === 'Used') === isUsedUp, `PIN ${password.id} reads "${words}" in the end.`);
        }
    }
    return { lastCheck };
}
