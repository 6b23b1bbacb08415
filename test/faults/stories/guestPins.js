import { PinSlots } from '../../../dev/devices/PinSlots.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { pairDevice } from '../world/firmware.js';

const DIGITS = ['0482139', '9051726', '1234568', '7730415'];
const CHANGES = ['freeze', 'freeze', 'unfreeze', 'unfreeze', 'revoke', 'retry'];

/** What the app shows as the lock's own word: "Active", "Frozen", or "Revoked" under Past. */
const isConfirmed = ({ status, live }) => status === 'active' || status === 'frozen' || !live;

/** Guests come and go on a lock with few slots. A confirmed status agrees with the door, and in the end all do. */
export async function guestPins(world) {
    const { dice, time, events, owner, check } = world;
    const door = new PinSlots(dice.between(2, DIGITS.length));
    const passwords = new Map();

    function compare(password) {
        const [shown, atTheDoor] = [password.status, door.stateOf(password.id)];
        check('pinAgrees', shown === atTheDoor, `PIN ${password.id} shows ${shown}, but is ${atTheDoor} at the door.`);
    }

    const compareConfirmed = () => [...passwords.values()].filter(isConfirmed).forEach(compare);

    const lock = await pairDevice(world, {
        kind: 'lock',
        report: () => ({ state: { bolt: 'locked' } }),
        obey({ item, value }) {
            const answer = door.apply(item.split(':')[1], value);
            compareConfirmed();
            return answer;
        },
    });

    events.on('write', (path, password) => {
        if (!path.startsWith(`${lock.path}/passwords/`)) return;
        passwords.set(password.id, password);
        compareConfirmed();
    });

    lock.reportNow();
    world.nowAndThen(dice.pick([10, 45]), () => {
        const live = [...passwords.values()].filter((password) => password.live);
        if (live.length > 0 && dice.chance(0.75)) {
            return owner.tap(`locks.${dice.pick(CHANGES)}Pin`, { deviceId: lock.id, passwordId: dice.pick(live).id });
        }
        const guest = { name: 'Guest', pin: dice.pick(DIGITS), validFrom: time.now(), validTo: time.now() + DAY_MS };
        owner.tap('locks.createPin', { ...guest, deviceId: lock.id });
    });

    // A PIN that a full lock refused waits for the owner, and must not be at the door.
    const lastCheck = () =>
        passwords.forEach((password) => compare({ ...password, ...(password.refusal && { status: 'revoked' }) }));
    return { lastCheck };
}
