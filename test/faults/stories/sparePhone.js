import { SECOND_MS } from '../../../functions/shared/time.js';
import { unpackFixes } from '../../../functions/shared/tracks.js';
import { addOwnHardware } from '../world/ownHardware.js';

/** Traccar Client, which sends each fix until it is answered. Each is on the track once, and the newest on the map. */
export async function sparePhone(world) {
    const { time, cloud, check } = world;
    const phone = await addOwnHardware(world, { hardware: 'sparePhone' });
    const takenAt = new Set();
    let unanswered = 0;

    async function reportFix() {
        const timestamp = Math.floor(time.now() / SECOND_MS);
        takenAt.add(timestamp * SECOND_MS);
        unanswered++;
        await phone.insist({ query: { timestamp, lat: 6.45 + takenAt.size / 1e4, lon: 3.39, speed: 10 } });
        unanswered--;
    }

    async function lastCheck() {
        const [{ data: live }] = await cloud.store.read([`${phone.path}/vehicle/live`]);
        const tracks = (await cloud.store.query(`${phone.path}/tracks`)).map(({ data }) => data);
        const stored = [...tracks, live.unfiled].flatMap(unpackFixes);
        for (const at of takenAt) {
            const copies = stored.filter((fix) => fix.at === at).length;
            check('fixKept', copies === 1, `The track holds the fix of ${at} ${copies} times.`);
        }
        check('fixKept', live.position.at === Math.max(...takenAt), 'The map does not show the newest fix.');
    }

    await reportFix();
    world.nowAndThen(20, reportFix);
    return { isBusy: () => unanswered > 0, lastCheck };
}
