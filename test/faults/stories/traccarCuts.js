import { PROVIDER_LIMIT_MS } from '../../../functions/services/providers.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { driveCar } from '../world/car.js';
import { addOwnHardware } from '../world/ownHardware.js';
import { InjectedFault } from '../world/weather.js';

const KMH_PER_KNOT = 1.852;
const UNIT = { id: 7, uniqueId: '868120145233604' };
const REPLIES = { engineStop: 'Cut off the fuel supply: Success!', engineResume: 'Restore fuel supply: Success!' };

const PAGES = {
    '/api/server': { version: '6.7' },
    '/api/devices': [UNIT],
    '/api/commands/types': [...Object.keys(REPLIES), 'positionSingle'].map((type) => ({ type })),
};

const isoOf = (at) => new Date(at).toISOString();

/** A GT06 tracker behind the owner's Traccar. No cut is handed over above 20 km/h, after its 30 s, or twice. */
export async function traccarCuts(world) {
    const { dice, time, weather, cloud, owner, check, note } = world;
    const tracker = await addOwnHardware(world, { hardware: 'wiredTracker', uniqueId: UNIT.uniqueId });
    const car = driveCar(world, tracker, { fixIn: ({ truth }) => truth });
    const hasIgnitionWire = dice.chance(0.5);
    const handedOver = new Set();
    let [clockErrorMs, isCut, fix] = [0, false];

    /** A heartbeat or a reply has no fix of its own, so Traccar repeats the last. */
    function forward(attributes) {
        const position = {
            ...{ latitude: fix.lat, longitude: fix.lng, speed: fix.speedKmh / KMH_PER_KNOT, fixTime: isoOf(fix.at) },
            deviceTime: isoOf(time.now() + clockErrorMs),
            serverTime: isoOf(time.now()),
            attributes: { ...attributes, ...(hasIgnitionWire && { ignition: fix.speedKmh > 0 }) },
        };
        tracker.insist({ body: { device: UNIT, position }, truth: fix });
    }

    function reportFix() {
        if (weather.strikes('clockWrong', tracker.name)) clockErrorMs = weather.clockErrorMs();
        else if (dice.chance(0.5)) clockErrorMs = 0;
        fix = car.takeFix(time.now() + clockErrorMs);
        forward();
    }

    function obey(type) {
        isCut = type === 'engineStop';
        forward({ result: REPLIES[type] });
    }

    async function takeCommand(type) {
        await time.sleep(weather.delayMs('providerSlow', 'traccar', 3 * PROVIDER_LIMIT_MS));
        if (weather.holds('providerDown', 'traccar')) throw new InjectedFault();
        if (weather.strikes('providerRefuses', 'traccar')) return { status: dice.pick([400, 502]), text: '' };
        if (REPLIES[type]) obey(type);
        // Some reports come just as the cut that asked for them runs out.
        else time.after(dice.pick([SECOND_MS, 30 * SECOND_MS - dice.between(100, 350)]), reportFix);
        return { status: 200, text: '{}' };
    }

    cloud.outbound = async (url, { body }, cause) => {
        if (!body) return { status: 200, text: JSON.stringify(PAGES[new URL(url).pathname]) };
        const { type, attributes } = JSON.parse(body);
        note('to Traccar', type);
        if (type === 'engineStop') {
            const { id } = car.checkCut(cause);
            check('cutOnlyFresh', attributes.noQueue, 'Traccar was allowed to keep a cut for later.');
            check('cutOnlyOnce', !handedOver.has(id), `Cut ${id} was handed to Traccar twice.`);
            handedOver.add(id);
        }
        return withTimeLimit(takeCommand(type), PROVIDER_LIMIT_MS);
    };

    await owner.call('hardware.linkTraccar', { deviceId: tracker.id, url: 'https://traccar.test', token: dice.id() });
    reportFix();
    world.nowAndThen(dice.pick([20, 150]), () => (dice.chance(0.3) ? forward() : reportFix()));
    return { lastCheck: () => car.checkEngine(isCut) };
}
