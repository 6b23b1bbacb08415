import { driveCar } from '../world/car.js';
import { pairDevice } from '../world/firmware.js';

/** A tracker of our own protocol. No cut leaves the server above 20 km/h, or after its 30 s. */
export async function engineCuts(world) {
    const hasIgnitionWire = world.dice.chance(0.5);
    let [unsent, isCut] = [[], false];

    const tracker = await pairDevice(world, {
        kind: 'tracker',
        capabilities: ['engineControl'],
        report() {
            const fix = car.takeFix(tracker.now());
            unsent = [...unsent, fix];
            return { state: hasIgnitionWire ? { ignition: fix.speedKmh > 0 } : {}, positions: unsent };
        },
        delivered: ({ positions }) => (unsent = unsent.filter((fix) => !positions.includes(fix))),
        // It has no guard of its own, so the server's is the only one.
        obey({ item, value }) {
            if (item === 'engine') isCut = value.action === 'cut';
            car.checkEngine(isCut);
            return { ok: true };
        },
    });
    const car = driveCar(world, tracker, { fixIn: (body) => body.positions.at(-1), onNewSpeed: tracker.reportNow });

    world.events.on('reply', ({ desired }, cause) => {
        if (desired?.some(({ value }) => value.action === 'cut')) car.checkCut(cause);
    });
    world.events.on('write', (path) => path === tracker.path && car.checkEngine(isCut));
    tracker.reportNow();
}
