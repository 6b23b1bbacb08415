/** Tells the owner who has come in, and who has not by the time that they were expected. */
import { isLogKnown, judgeOverdue, noteEntries, passDeadline } from './arrivalRules.js';
import { readKeyHolders, saveKeyHolders } from './keyHolders.js';
import { passwordPath, updateLock } from './pinTable.js';
import { homeIdOf, maySee } from '../../shared/homes.js';
import { holdsKey, keyOfEntry } from '../../shared/keyHolders.js';
import { nextOpening } from '../../shared/locks.js';
import { devicePath } from '../../shared/paths.js';
import { MINUTE_MS } from '../../shared/time.js';
import { askDevice } from '../devices/requests.js';
import { emit } from '../notifications/emit.js';

// A report speaks for the moment when it left the lock, which can be this long before it arrives.
const SLOWEST_REPORT_MS = MINUTE_MS;

export const isArrival = (entry) => entry.result === 'success' && keyOfEntry(entry) !== null;

/** Takes the new `entries` of a lock's log, oldest first, and those of them that the household was `alreadyTold` of. */
export async function noteArrivals(tx, device, entries, alreadyTold) {
    const arrivals = entries.filter(isArrival);
    if (arrivals.length === 0) return;
    const holders = [];
    for (const before of await readKeyHolders(tx, device.ownerId)) {
        const theirs = arrivals.filter((entry) => holdsKey(before, keyOfEntry(entry)));
        const { holder, arrival } = theirs.length > 0 ? noteEntries(before, theirs, tx.now) : { holder: before };
        holders.push(holder);
        if (!arrival || alreadyTold.includes(arrival)) continue;
        const enteredAt = arrival.clockWrong ? null : arrival.at;
        await emit(tx, device, 'cameIn', { name: holder.name, method: arrival.method, enteredAt });
    }
    saveKeyHolders(tx, device.ownerId, holders);
}

/** Call this for a fresh report that carries no entries, which shows that the lock has none left to send. */
export async function noteLogComplete(tx, device, { logUnbrokenMs }) {
    const [{ logWantedTo }, logKnownTo] = [device.lock, device.lastSeenAt - SLOWEST_REPORT_MS];
    if (!logWantedTo || logKnownTo < logWantedTo) return;
    const logKnownFrom = logUnbrokenMs === undefined ? null : tx.now - logUnbrokenMs;
    updateLock(tx, device, { logKnownFrom, logKnownTo, logWantedTo: null });
    await reviewArrivals(tx, device);
}

function awaitLogs(tx, locks, deadline) {
    for (const device of locks.filter((lock) => !isLogKnown(lock, deadline))) {
        const logWantedTo = Math.min(device.lock.logWantedTo ?? Infinity, deadline);
        updateLock(tx, device, { logWantedTo });
        // A lock behind a bridge sends no heartbeats of its own, so it must be asked.
        if (device.via && logWantedTo !== device.lock.logWantedTo) {
            askDevice(tx, device, { item: 'log', value: { at: logWantedTo + SLOWEST_REPORT_MS } });
        }
    }
}

function tellVerdict(tx, { id: holderId, name, overdue: { since, deadline } }, locks, { finding, lock }) {
    const data = { holderId, name, since, deadline, finding };
    if (finding !== 'absent') return emit(tx, lock, 'arrivalUnknown', { ...data, lastHeardAt: lock.lastSeenAt });
    // Whoever is told must not read of a door in another home, or of one that they are not shown.
    const told = locks.find((door) => homeIdOf(door) === homeIdOf(lock) && maySee('family', door)) ?? lock;
    const isSharedAlike = (door) =>
        homeIdOf(door) === homeIdOf(told) && maySee('family', door) === maySee('family', told);
    return emit(tx, told, 'notCameIn', {
        ...data,
        doors: locks.filter(isSharedAlike).map((door) => ({ id: door.id, name: door.name })),
    });
}

export async function reviewArrivals(tx, { ownerId }) {
    const lockPath = ({ deviceId: id }) => devicePath({ ownerId, id });
    const guestPinPath = ({ deviceId: id, credentialId }) => passwordPath({ ownerId, id }, credentialId);
    const all = await readKeyHolders(tx, ownerId);
    const keys = all.filter(({ dueAt, overdue }) => overdue || (dueAt && dueAt <= tx.now)).flatMap((due) => due.keys);
    const guestPins = keys.filter(({ method }) => method === 'guestPin');
    await Promise.all([...keys.map(lockPath), ...guestPins.map(guestPinPath)].map((path) => tx.get(path)));

    // Nobody is waiting for a guest whose PIN is frozen, has ended or does not work that day.
    function canEnter(key, { since, deadline }) {
        if (key.method !== 'guestPin') return true;
        const password = tx.current(guestPinPath(key));
        return password?.asked.state === 'active' && nextOpening(password, since)?.from <= deadline;
    }

    async function review(holder) {
        if (!holder.overdue) return holder;
        const locks = [...new Set(holder.keys.map(lockPath))].map((path) => tx.current(path));
        const { holder: judged, verdict } = judgeOverdue(holder, locks, tx.now);
        if (judged.overdue) awaitLogs(tx, locks, judged.overdue.deadline);
        if (verdict) await tellVerdict(tx, judged, locks, verdict);
        return judged;
    }

    const holders = [];
    for (const holder of all) holders.push(await review(passDeadline(holder, canEnter, tx.now)));
    saveKeyHolders(tx, ownerId, holders);
}
