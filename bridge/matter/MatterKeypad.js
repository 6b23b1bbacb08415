import { DoorLockClient } from '@matter/main/behaviors/door-lock';
import { DoorLock } from '@matter/main/clusters/door-lock';
import { Status, StatusResponseError } from '@matter/main/types';

import { SECOND_MS } from '../../functions/shared/time.js';

const { CredentialRule, CredentialType, DataOperationType, StatusCode, UserStatus, UserType } = DoorLock;

/** The only commands that the bridge ever takes from a lock's cluster. None of them moves the bolt. */
const COMMANDS = [
    ...['getUser', 'setUser', 'clearUser', 'getCredentialStatus', 'setCredential'],
    ...['getYearDaySchedule', 'setYearDaySchedule', 'getWeekDaySchedule', 'setWeekDaySchedule'],
];
const USUAL_PIN_LENGTH = 6;
const DAY_MIN = 24 * 60;
const DAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const REFUSALS = { [StatusCode.Duplicate]: 'duplicate', [Status.ResourceExhausted]: 'full' };

const refusal = (reason) => Object.assign(new Error(`The lock refused the PIN: ${reason}.`), { refusal: reason });

const pinAt = (credentialIndex) => ({ credentialType: CredentialType.Pin, credentialIndex });

/** Matter's weekly schedules cannot cross midnight, so an overnight shift is two. 23:59 stands for the end of a day. */
export function weekDaySchedules({ days, startMin, endMin }) {
    const spans =
        endMin > startMin
            ? [[0, startMin, endMin]]
            : [
                  [0, startMin, DAY_MIN - 1],
                  [1, 0, endMin],
              ];
    return spans
        .filter(([, from, to]) => to > from)
        .map(([daysLater, from, to]) => ({
            daysMask: Object.fromEntries(
                DAY_NAMES.map((name, index) => [name, days.some((day) => (day + daysLater) % 7 === index)]),
            ),
            ...{ startHour: Math.floor(from / 60), startMinute: from % 60 },
            ...{ endHour: Math.floor(to / 60), endMinute: to % 60 },
        }));
}

function userTypeOf(once, limits) {
    if (once) return UserType.DisposableUser;
    if (!limits) return UserType.UnrestrictedUser;
    return limits.weekly ? UserType.ScheduleRestrictedUser : UserType.YearDayScheduleUser;
}

const matches = (answer, wanted) =>
    Object.entries(wanted).every(([name, value]) =>
        typeof value === 'object' ? matches(answer[name] ?? {}, value) : answer[name] === value,
    );

/**
 * The users and PINs of a Matter lock. A slot is `{ user, credential }`. Each guest is a user of their own, whose
 * unique id is the PIN's tag, so the lock itself says whether a slot is still ours.
 */
export class MatterKeypad {
    takesOneTimePins = true;

    #lock;
    #traits;

    /** Undefined for a lock that takes no PINs. */
    static of(endpoint) {
        const traits = endpoint.stateOf(DoorLockClient);
        if (!(traits.numberOfTotalUsersSupported > 0 && traits.numberOfPinUsersSupported > 0)) return undefined;
        const send = (name) => (request) => endpoint.commandsOf(DoorLockClient)[name](request);
        return new MatterKeypad(Object.fromEntries(COMMANDS.map((name) => [name, send(name)])), { ...traits });
    }

    constructor(lock, traits) {
        this.#lock = lock;
        this.#traits = traits;
        this.pinLength = Math.min(Math.max(USUAL_PIN_LENGTH, traits.minPinCodeLength), traits.maxPinCodeLength);
    }

    canEnforce({ weekly }) {
        const { numberOfYearDaySchedulesSupportedPerUser: dates, numberOfWeekDaySchedulesSupportedPerUser: shifts } =
            this.#traits;
        if (!weekly) return dates > 0;
        const needed = weekDaySchedules(weekly).length;
        return dates > 0 && needed > 0 && shifts >= needed;
    }

    async findFreeSlot(taken) {
        const firstFree = async (part, count, isFree) => {
            for (let index = 1; index <= count; index++) {
                if (!taken.some((slot) => slot[part] === index) && (await isFree(index))) return index;
            }
            throw refusal('full');
        };
        const [lock, traits] = [this.#lock, this.#traits];
        const hasNoUser = async (userIndex) => !(await lock.getUser({ userIndex })).userStatus;
        const hasNoPin = async (index) =>
            !(await lock.getCredentialStatus({ credential: pinAt(index) })).credentialExists;
        return {
            user: await firstFree('user', traits.numberOfTotalUsersSupported, hasNoUser),
            credential: await firstFree('credential', traits.numberOfPinUsersSupported, hasNoPin),
        };
    }

    /** The digits go last, so that a power cut half-way never leaves a PIN without its limits. */
    async write({ user: userIndex, credential }, { digits, tag, once }, limits) {
        const [lock, operationType] = [this.#lock, DataOperationType.Add];
        const user = {
            ...{ userIndex, userUniqueId: tag },
            ...{ userStatus: UserStatus.OccupiedEnabled, userType: userTypeOf(once, limits) },
        };
        await lock
            .setUser({ ...user, operationType, userName: 'Maigadi', credentialRule: CredentialRule.Single })
            .catch((error) => {
                // A lock does not list the types of user that it has, so only its refusal shows that it lacks one.
                throw once && StatusResponseError.is(error, Status.InvalidCommand) ? refusal('noOneTimePins') : error;
            });
        // A lock that does not keep the tag could never be told to clear this user, so it is not given the digits.
        const stored = await lock.getUser({ userIndex });
        if (!matches(stored, user)) {
            await lock.clearUser({ userIndex });
            throw refusal(once && stored.userType !== user.userType ? 'noOneTimePins' : 'notTaken');
        }
        if (limits) await this.#writeSchedules(userIndex, limits);

        const { status } = await lock.setCredential({
            ...{ operationType, userIndex, userStatus: null, userType: null },
            ...{ credential: pinAt(credential), credentialData: new TextEncoder().encode(digits) },
        });
        if (status !== Status.Success) throw refusal(REFUSALS[status] ?? 'notTaken');
        const { credentials } = await lock.getUser({ userIndex });
        if (!credentials?.some((one) => matches(one, pinAt(credential)))) throw refusal('notTaken');
    }

    /** "held", "gone", or "used" if the lock has disabled a one-time PIN, as it does when that opens the door. */
    async inspect({ user: userIndex }, { tag, once }) {
        const { userUniqueId, userStatus } = await this.#lock.getUser({ userIndex });
        if (userUniqueId !== tag) return 'gone';
        return once && userStatus === UserStatus.OccupiedDisabled ? 'used' : 'held';
    }

    /** Clearing a user also clears their PIN and schedules. */
    async clear(slot, pin) {
        if ((await this.inspect(slot, pin)) === 'gone') return;
        await this.#lock.clearUser({ userIndex: slot.user });
        if ((await this.inspect(slot, pin)) !== 'gone') throw new Error('The lock still has the PIN.');
    }

    async #writeSchedules(userIndex, { localFrom, localTo, weekly }) {
        const put = async (kind, place, schedule) => {
            await this.#lock[`set${kind}Schedule`]({ ...place, ...schedule });
            if (!matches(await this.#lock[`get${kind}Schedule`](place), schedule)) throw refusal('notTaken');
        };
        const [localStartTime, localEndTime] = [Math.floor(localFrom / SECOND_MS), Math.ceil(localTo / SECOND_MS)];
        await put('YearDay', { userIndex, yearDayIndex: 1 }, { localStartTime, localEndTime });
        for (const [index, schedule] of (weekly ? weekDaySchedules(weekly) : []).entries()) {
            await put('WeekDay', { userIndex, weekDayIndex: index + 1 }, schedule);
        }
    }
}
