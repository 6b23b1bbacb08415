import { route } from '../../../functions/services/http.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';

const HEARTBEAT_SEC = 20;
const PATIENCE_SEC = 10;
const RETRY_MS = 2 * SECOND_MS;

/**
 * Pairs a device that follows `docs/device-protocol.md` and suffers power cuts and a wrong clock. Its kind supplies
 * `report(stamp)`, and may supply `obey(desired)` and `delivered(report)`. Nothing is sent until the first `reportNow`,
 * or from when it `isCutOff()` until the next one after that.
 *
 * In a world that `hasBrownOuts` it loses its counters too. Each report's `serial`, which the server does not read, then
 * gives the true order.
 */
export async function pairDevice(
    world,
    { report, obey, delivered, isCutOff, heartbeatSec = HEARTBEAT_SEC, ...traits },
) {
    const { dice, time, weather, events, request, owner, hasBrownOuts } = world;
    const name = traits.kind;
    const headers = { authorization: `Bearer ${dice.id()}` };
    const post = (path, body) =>
        request({ name, body, limitMs: ((body.waitSec ?? 0) + PATIENCE_SEC) * SECOND_MS }, (server, carried) =>
            route(server, server.deviceRoutes, { method: 'POST', path: `/v1/${path}`, headers, body: carried }),
        );

    const pairingCode = dice.id();
    await post('hello', { ...traits, pairingCode, model: 'Simulated', heartbeatSec });
    const { deviceId: id } = await owner.call('devices.claim', { pairingCode, name });

    const listens = Boolean(obey) && dice.chance(0.7);
    const answers = new Map();
    const acks = new Set();
    let [boot, seq, clockErrorMs, powered, removed, next] = [1, 0, 0, true, false];
    let [serial, serialAtStart] = [0, 0];
    if (hasBrownOuts && dice.chance(0.7)) [boot, seq] = [3, 5000];

    /** An item that is offered again is answered again, but carried out only once. */
    function take({ item, rev, value }) {
        if (rev > (answers.get(item)?.rev ?? -1)) answers.set(item, { item, rev, ...obey({ item, value }) });
        if (rev === answers.get(item).rev) acks.add(answers.get(item));
    }

    function cutPower(nextBoot = boot + 1) {
        if (nextBoot <= boot) events.emit('countersLost', name, seq);
        [powered, boot, seq, serialAtStart] = [false, nextBoot, 0, serial];
        acks.clear();
        time.after(dice.between(0, dice.pick([RETRY_MS, 1.5 * MINUTE_MS])), () => {
            powered = true;
            reportNow();
        });
    }

    const sync = (body) => post('sync', body).catch(({ reason }) => void (removed ||= reason === 'removed'));

    async function reportNow() {
        clearTimeout(next);
        if (!powered || removed || isCutOff?.()) return;
        if (hasBrownOuts && weather.strikes('countersLost', name)) return cutPower(dice.pick([0, 1, boot]));
        if (weather.strikes('powerCut', name)) return cutPower();
        if (weather.strikes('clockWrong', name)) clockErrorMs = weather.clockErrorMs();

        const stamp = { boot, seq: ++seq };
        const body = {
            ...stamp,
            serial: ++serial,
            ...report(stamp),
            acks: [...acks],
            waitSec: listens ? heartbeatSec : 0,
        };
        const leftAt = time.now() + clockErrorMs;
        const reply = await sync(body);
        if (body.serial <= serialAtStart) return;
        if (reply) {
            if (reply.time < leftAt || reply.time > time.now() + clockErrorMs) clockErrorMs = reply.time - time.now();
            for (const ack of body.acks) acks.delete(ack);
            delivered?.(body);
            reply.desired.forEach(take);
        }
        if (body.serial !== serial) return;
        const restMs = listens || acks.size > 0 ? 0 : heartbeatSec * SECOND_MS;
        next = time.after(reply ? restMs : RETRY_MS, reportNow);
    }

    const insist = async (body) => (await sync(body)) || removed || time.after(RETRY_MS, () => insist(body));

    return {
        id,
        name,
        path: devicePath({ ownerId: owner.uid, id }),
        now: () => time.now() + clockErrorMs,
        reportNow,
        insist,
    };
}
