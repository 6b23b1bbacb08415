import { isWarning } from './duress.js';
import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';

const ERASED_WITHIN_MS = 3 * HOUR_MS;
const CALLS_MEANWHILE = 6;

/** The owner deletes the account while all of it is in use. However that is interrupted, nothing of it is left. */
export async function deletion(world) {
    const { dice, time, phone, providers, cloud, events, owner, check } = world;
    const accepted = (await cloud.store.query(userPath(owner.uid, 'devices'))).map(({ data }) => data.id);

    function deleteAccount() {
        owner.tap('account.delete', { pin: dice.pick(owner.pins), accepted });
        // These change nothing that the deletion does, so one that stalls can still land after it.
        for (let count = 0; count < CALLS_MEANWHILE; count++) owner.tap('notifications.testPush');
    }

    events.on('endStored', ({ id }) => dice.chance(0.9) && time.after(0, () => world.skipHold(id)));

    // The server refuses it during an SOS, so the owner tries from the end of the first one.
    events.once('endStored', async () => {
        while (!owner.hasLeft && phone.isOn) {
            await time.sleep(dice.between(0, 20 * SECOND_MS));
            deleteAccount();
        }
    });

    events.on('delete', (path) => {
        if (path !== userPath(owner.uid)) return;
        owner.hasLeft = true;
        // The phone erases itself when it hears.
        time.after(dice.between(0, dice.pick([SECOND_MS, MINUTE_MS])), phone.switchOff);
    });

    async function lastCheck() {
        if (!owner.hasLeft) return;
        // The link of a duress warning outlives the account by its day.
        const wasWarned = providers.sent.some(isWarning);
        await world.leaveAlone(ERASED_WITHIN_MS + (wasWarned ? DAY_MS : 0));
        const documents = await cloud.documents();
        for (const name of [owner.uid, owner.phone, ...owner.contacts.map((contact) => contact.phone), ...accepted]) {
            const left = documents.find((record) => JSON.stringify(record).includes(name));
            check('deletionFinishes', !left, `${left?.path} outlives the account, and names ${name}.`);
        }
        check('deletionFinishes', providers.media.size === 0, 'Evidence bytes outlive the account.');
        check('deletionFinishes', providers.uids.size === 0, 'The sign-in record outlives the account.');
    }

    return { lastCheck, outlivesAccount: true };
}
