import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { PinSlots } from '../../../dev/devices/PinSlots.js';
import {
    acknowledge,
    ask,
    isOnOffer,
    offerOf,
    passTime,
    statusOf,
} from '../../../functions/features/locks/pinRules.js';
import { isSettled } from '../../../functions/shared/locks.js';
import { DAY_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { check } from '../../support/properties.js';

const NOW = Date.UTC(2027, 0, 8);

test('freezing a PIN that a full lock never took warns of nothing, and does not keep waking the lock', () => {
    const asked = ask({ validTo: NOW + DAY_MS }, { state: 'frozen', rev: 2 }, NOW);
    const refused = acknowledge(asked, { rev: 2, ok: false, reason: 'full' }, NOW);
    assert.deepEqual([statusOf(refused), refused.inDoubt], ['syncFailed', false]);
    assert.equal(passTime(refused, assert.fail, NOW + DAY_MS), refused);
});

/** The server's rules and a lock's table, joined by a network that keeps every message to deliver at any time. */
function createDoorAndServer() {
    const world = { now: NOW, rev: 0, pins: new Map(), door: new PinSlots(2), applied: new Map(), down: [], up: [] };
    const takeRev = () => ++world.rev;
    const change = (id, next) => world.pins.has(id) && world.pins.set(id, next(world.pins.get(id)));
    const wish = (pin, state) => ask(pin, { state, rev: takeRev() }, world.now);
    const idOf = (pick) => `guest${pick % 3}`;
    const move = (state) => (pick) =>
        change(idOf(pick), (pin) => (pin.asked.state === 'revoked' ? pin : wish(pin, state)));

    function reachLock({ id, rev, value }) {
        if (rev < (world.applied.get(id) ?? 0)) return;
        world.applied.set(id, rev);
        world.up.push({ id, rev, ...world.door.apply(id, value) });
    }
    const reachServer = (ack) => change(ack.id, (pin) => acknowledge(pin, ack, world.now));
    const offers = () =>
        [...world.pins.values()]
            .filter(isOnOffer)
            .map((pin) => ({ id: pin.id, ...offerOf(pin, ({ sealedPin }) => sealedPin) }));
    const recent = (messages, pick) => messages.at(-1 - (pick % messages.length));

    const steps = {
        create(pick) {
            const id = idOf(pick);
            const pin = { id, sealedPin: id, validFrom: NOW, validTo: NOW + DAY_MS };
            if (!world.pins.has(id)) world.pins.set(id, wish(pin, 'active'));
        },
        freeze: move('frozen'),
        unfreeze: move('active'),
        revoke: move('revoked'),
        retry: (pick) => change(idOf(pick), (pin) => (isSettled(pin) ? pin : wish(pin, pin.asked.state))),
        sendSlowly: () => world.down.push(...offers()),
        send: () => offers().forEach(reachLock),
        arrive: (pick) => world.down.length > 0 && reachLock(recent(world.down, pick)),
        answer: (pick) => world.up.length > 0 && reachServer(recent(world.up, pick)),
        wait(pick) {
            world.now += pick * 15 * SECOND_MS;
            for (const id of world.pins.keys()) change(id, (pin) => passTime(pin, takeRev, world.now));
        },
        reconnect() {
            steps.send();
            world.up.forEach(reachServer);
        },
    };
    return { world, steps };
}

test('whatever is lost, late or repeated, a confirmed status is the door’s, and they agree on reconnecting', () => {
    const step = fc.tuple(fc.constantFrom(...Object.keys(createDoorAndServer().steps)), fc.nat(5));
    const confirmedStatuses = new Set();
    check(
        fc.property(fc.array(step, { maxLength: 120, size: 'max' }), (script) => {
            const { world, steps } = createDoorAndServer();
            const opens = ({ id }) => Boolean(world.door.match(id, world.now)?.opens);

            for (const [name, pick] of script) {
                steps[name](pick);
                for (const pin of world.pins.values()) {
                    const overdue = world.now >= pin.asked.at + 30 * SECOND_MS;
                    if (opens(pin) && pin.asked.state !== 'active' && overdue) assert.ok(pin.inDoubt);
                    if (!isSettled(pin)) continue;
                    confirmedStatuses.add(statusOf(pin));
                    assert.equal(statusOf(pin), world.door.stateOf(pin.id));
                    assert.equal(opens(pin), statusOf(pin) === 'active');
                    assert.equal(pin.sealedPin, null);
                }
            }

            world.door.capacity = 3;
            for (const [id, pin] of world.pins) if (pin.refusal) steps.retry(Number(id.at(-1)));
            steps.reconnect();
            for (const pin of world.pins.values()) {
                assert.ok(isSettled(pin) && !pin.inDoubt);
                assert.equal(statusOf(pin), world.door.stateOf(pin.id));
            }
        }),
        { numRuns: 1000 },
    );
    assert.deepEqual([...confirmedStatuses].sort(), ['active', 'frozen', 'revoked']);
});
