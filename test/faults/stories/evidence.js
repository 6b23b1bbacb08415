import { joinQueue } from '../../../features/sos/services/evidenceQueue.js';
import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../functions/shared/time.js';

const ERASED_WITHIN_MS = 3 * HOUR_MS;
const KEPT_MS = 30 * DAY_MS;

/**
 * The app's own evidence queue, and an owner who sometimes deletes an SOS as soon as it ends. What was captured is
 * uploaded and recorded in the end. Its bytes and record go when it is deleted, which is never within a day, or else
 * after 30 days.
 */
export function evidence(world) {
    const { dice, time, phone, providers, cloud, events, owner, check } = world;
    const captures = [];
    const heldUntil = new Map();
    const [deletionsAsked, deletionsAccepted] = [new Set(), new Set()];

    async function tracesOf({ id, sessionId }) {
        const [{ data }] = await cloud.store.read([userPath(owner.uid, 'sosSessions', sessionId, 'evidence', id)]);
        return { record: data, storagePath: [...providers.media].find(([, bytes]) => bytes === id)?.[0] };
    }

    function capture() {
        const { session } = phone.state().sos;
        if (session?.status !== 'active') return;
        const item = { id: dice.id(), sessionId: session.id, type: 'photo', format: 'jpg', createdAt: phone.now() };
        captures.push(item);
        // Its id stands in for its bytes.
        joinQueue(phone, { ...item, uri: item.id });
    }

    world.nowAndThen(dice.pick([15, 60]), capture);
    // The last clip is kept as the SOS ends, so its upload meets the deletion.
    events.on('endTyped', capture);

    // A day cannot pass in a storm, so an SOS is made to look a day old. Its uploads can then still meet its deletion.
    world.skipHold = async (id) => {
        const [seen] = await cloud.store.read([userPath(owner.uid, 'sosSessions', id)]);
        if (!seen.data || seen.data.deletion || !heldUntil.get(id)) return;
        heldUntil.set(id, 0);
        await cloud.store.commit([{ ...seen, data: { ...seen.data, deleteAt: seen.data.deleteAt - DAY_MS }, seen }]);
    };
    events.on('endStored', ({ id }) => heldUntil.set(id, time.now() + DAY_MS));
    events.on('delete', (path) => {
        const [, id] = /sosSessions\/([^/]+)\/evidence\//.exec(path) ?? [];
        if (heldUntil.has(id))
            check('evidenceHeld', time.now() >= heldUntil.get(id), `${path} was deleted within a day of its SOS.`);
    });

    events.on('endStored', async ({ id }) => {
        if (!dice.chance(0.4)) return;
        await time.sleep(dice.between(0, 20 * SECOND_MS));
        if (dice.chance(0.7)) await world.skipHold(id);
        deletionsAsked.add(id);
        if (await owner.tap('sos.delete', { id, pin: dice.pick(owner.pins) })) deletionsAccepted.add(id);
    });

    async function checkKept(item) {
        const { record, storagePath } = await tracesOf(item);
        const kept = record?.uploaded && record.storagePath === storagePath;
        check(
            'evidenceKept',
            kept,
            `Evidence ${item.id} is at ${storagePath}, and recorded as ${JSON.stringify(record)}.`,
        );
    }

    async function checkErased(item) {
        const { record, storagePath } = await tracesOf(item);
        check('evidenceErased', !storagePath, `The bytes of evidence ${item.id} outlive its deletion.`);
        check('evidenceErased', !record, `The record of evidence ${item.id} outlives its deletion.`);
    }

    async function lastCheck() {
        for (const item of captures) if (!deletionsAsked.has(item.sessionId)) await checkKept(item);
        check('evidenceErased', phone.files.kept.size === 0, 'The phone still holds evidence.');
        await world.leaveAlone(ERASED_WITHIN_MS);
        for (const item of captures) if (deletionsAccepted.has(item.sessionId)) await checkErased(item);
        await world.leaveAlone(KEPT_MS);
        for (const item of captures) await checkErased(item);
    }

    return { isBusy: () => phone.isOn && phone.state().evidence.waiting.length > 0, lastCheck };
}
