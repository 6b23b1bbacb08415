import { devicePath, userPath } from '../../../functions/shared/paths.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createBridgeComputer, SLOWEST_WRITE_MS } from '../world/bridge.js';

const SAVED_WITHIN_MS = 2 * SLOWEST_WRITE_MS;
// The bridge takes two movements within 20 s for one.
const REST_MS = 21 * SECOND_MS;
// The bridge's clock is behind by as long as the server's quickest answer took, and it waits no longer than this.
const CLOCK_ERROR_MS = 15 * SECOND_MS;
const ALL_CLEAR_MS = 6 * MINUTE_MS;
const LONG_CUT_MS = 10 * MINUTE_MS;

/** For each Zigbee model: the property that it reports, and the value which is cause for alarm. */
const SENSES = { smoke: ['smoke', true], door: ['contact', false], motion: ['occupancy', true] };

async function install({ time, cloud, owner }, computer) {
    const radios = [];
    for (const model of Object.keys(SENSES)) radios.push(await computer.zigbee.add(model, `The ${model}`));
    await computer.powerOn();
    await time.sleep(5 * SECOND_MS);
    const { pairingCode } = computer.bridge.identity;
    const { deviceId } = await owner.call('devices.claim', { pairingCode, name: 'Hall bridge' });
    for (const radio of radios) await radio.pressButton();
    await time.sleep(5 * SECOND_MS);

    const pathOf = (id) => devicePath({ ownerId: owner.uid, id });
    const [{ data: bridge }] = await cloud.store.read([pathOf(deviceId)]);
    const devices = bridge.bridge.found.map(({ id, name }) => ({ foundId: id, name }));
    const { deviceIds } = await owner.call('bridges.addDevices', { deviceId, devices });
    await time.sleep(5 * SECOND_MS);
    const sensors = Object.keys(SENSES).map((model, index) => ({ model, radio: radios[index], id: deviceIds[index] }));
    return { bridgeId: deviceId, sensors };
}

/**
 * The real bridge reports for a smoke alarm, a door and a motion sensor, through power cuts that often fall just after
 * one of them has spoken. What it had time to save is told, nothing is made up, and no sensor looks fresher than it is.
 */
async function bridgedHome(world) {
    const { dice, time, weather, cloud, providers, events, owner, check, note } = world;
    const computer = createBridgeComputer(world);
    const { bridgeId, sensors } = await install(world, computer);
    const list = async (name) => (await cloud.store.query(userPath(owner.uid, name))).map(({ data }) => data);
    const [smoke, , motion] = sensors;
    let [cutCount, isRestarting] = [0, false];
    // Of each sensor's alarms: how many the bridge `heard`, when those were that it `saved`, and which the server `knows`.
    for (const sensor of sensors)
        Object.assign(sensor, { heard: 0, saved: [], knows: new Set(), isReset: true, shownSeenAt: 0 });

    async function cutPowerFor(spanMs) {
        if (isRestarting) return;
        [cutCount, isRestarting] = [cutCount + 1, true];
        computer.cutPower();
        // Zigbee2MQTT's own timer ends a movement, so after a cut nothing ever says that it has ended.
        motion.isReset = true;
        await time.sleep(spanMs);
        await computer.powerOn();
        isRestarting = false;
    }

    function say(sensor, isAlarm) {
        const [{ radio, model }, cutsBefore, at] = [sensor, cutCount, time.now()];
        const [property, alarming] = SENSES[model];
        function onSaved() {
            if (isAlarm) sensor.saved.push(at);
            else if (!sensor.isAlarm) sensor.isReset = true;
        }
        if (computer.zigbee.isRunning && !radio.isDeaf) {
            note(`The ${model} says`, isAlarm);
            sensor.isAlarm = isAlarm;
            if (isAlarm) Object.assign(sensor, { heard: sensor.heard + 1, isReset: false, alarmAt: at });
            time.after(SAVED_WITHIN_MS, () => cutCount === cutsBefore && onSaved());
        }
        radio.say({ [property]: isAlarm === alarming });
    }

    /** A sensor raises a new alarm only once the bridge has saved the end of its last. */
    function speak(sensor) {
        if (dice.chance(0.3) || (sensor.isReset && time.now() < sensor.alarmAt + REST_MS)) sensor.radio.say();
        else say(sensor, sensor.isReset);
    }

    function checkAge({ radio, model }, shownAt, { sentAt }) {
        // The server cannot know how long a report took to be saved and to arrive.
        const latestAt = radio.lastSeen + (time.now() - sentAt) + SAVED_WITHIN_MS + CLOCK_ERROR_MS;
        check(
            'bridgeNeverVouches',
            shownAt <= latestAt,
            `The ${model} looks ${shownAt - radio.lastSeen} ms too fresh.`,
        );
    }

    /** `shown` is whether the server shows the alarm, and when the report that changed that was sent. */
    function checkSmoke({ detector }, { sentAt }) {
        const { alarmAt, isAlarm, shown = { isOn: false, sentAt: 0 } } = smoke;
        const isOn = detector.status === 'alarm';
        if (isOn || shown.isOn) smoke.lastShownAt = time.now();
        if (isOn === shown.isOn) return;
        smoke.shown = { isOn, sentAt };
        const isTrue = isOn ? alarmAt >= shown.sentAt - SAVED_WITHIN_MS : !(isAlarm && alarmAt === shown.sentAt);
        check('bridgeTellsTruth', isTrue, `The smoke detector shows a false ${isOn ? 'alarm' : 'all-clear'}.`);
    }

    events.on('write', (path, device, { name, body }) => {
        if (path !== devicePath({ ownerId: owner.uid, id: device.id })) return;
        for (const one of sensors) if (body?.heard?.[one.id]) checkAge(one, device.bridge.heardAt[one.id] ?? 0, body);
        const sensor = sensors.find(({ id }) => id === device.id);
        if (!sensor) return;
        const isFresher = device.lastSeenAt > sensor.shownSeenAt;
        sensor.shownSeenAt = device.lastSeenAt;
        if (name !== 'bridge') return;
        if (isFresher) checkAge(sensor, device.lastSeenAt, body);
        if (sensor === smoke) checkSmoke(device, body);
        for (const { id } of device.heardTriggers ?? []) sensor.knows.add(id);
        check('bridgeTellsTruth', sensor.knows.size <= sensor.heard, `The ${sensor.model} has an alarm too many.`);
    });

    world.nowAndThen(dice.pick([10, 30]), async () => {
        const sensor = dice.pick([smoke, ...sensors]);
        if (dice.chance(0.02)) sensor.radio.isDeaf = true;
        speak(sensor);
        // The power seldom lasts the five minutes that Zigbee2MQTT waits, and a saved cache is the harder case.
        if (computer.zigbee.isRunning && dice.chance(0.2)) computer.zigbee.saveCache();
        // The weather is asked three times, since power cuts are what this story is about.
        if (![1, 2, 3].some(() => weather.strikes('powerCut', 'bridge'))) return;
        await time.sleep(dice.between(0, dice.pick([SLOWEST_WRITE_MS / 2, 10 * SECOND_MS])));
        cutPowerFor(dice.between(SECOND_MS, dice.chance(0.15) ? 6 * MINUTE_MS : 10 * SECOND_MS));
    });

    async function checkLongCut() {
        const sentBefore = providers.sent.length;
        computer.cutPower();
        await time.sleep(LONG_CUT_MS);
        const named = (await list('activity'))
            .flatMap(({ type, data }) => (type === 'outage' ? data.devices : []))
            .filter(({ backAt }) => !backAt);
        const isOneNotice = named.length === 1 && named[0].id === bridgeId && providers.sent.length <= sentBefore + 1;
        check(
            'deadBridgeIsOneNotice',
            isOneNotice,
            `The outage names ${named.length}, in ${providers.sent.length - sentBefore} messages.`,
        );
        for (const { name, online } of await list('devices'))
            check('bridgeNeverVouches', !online, `${name} is online.`);
    }

    async function lastCheck() {
        // A detector that falls silent during an alarm has an alert of its own.
        smoke.radio.isDeaf = false;
        say(smoke, false);
        await time.sleep(ALL_CLEAR_MS);
        for (const { model, saved, knows, lastShownAt } of sensors.filter((sensor) => sensor.saved.length > 0)) {
            // Smoke that comes back before the server has heard of the first is one alarm.
            const isTold = model === 'smoke' ? lastShownAt >= saved.at(-1) : knows.size >= saved.length;
            check('bridgeLosesNoAlarm', isTold, `The server never heard of an alarm from the ${model}.`);
        }
        await checkLongCut();
    }
    return { isBusy: () => isRestarting, lastCheck };
}

export const BRIDGE = { name: 'bridge', stormMin: 10, stories: [bridgedHome] };
