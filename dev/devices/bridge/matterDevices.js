/** The Matter library's own devices, on a network that exists only in this process. */
import { CommissioningServer, ControllerBehavior, NetworkSimulator, ServerNode, Time } from '@matter/main';
import { DoorLockClient, DoorLockServer } from '@matter/main/behaviors/door-lock';
import { OccupancySensingServer } from '@matter/main/behaviors/occupancy-sensing';
import { SmokeCoAlarmServer } from '@matter/main/behaviors/smoke-co-alarm';
import { DoorLock } from '@matter/main/clusters/door-lock';
import { ContactSensorDevice } from '@matter/main/devices/contact-sensor';
import { DoorLockDevice } from '@matter/main/devices/door-lock';
import { OccupancySensorDevice } from '@matter/main/devices/occupancy-sensor';
import { SmokeCoAlarmDevice } from '@matter/main/devices/smoke-co-alarm';
import { Status, StatusResponseError } from '@matter/main/types';

import { isolatedEnvironment } from '../../../bridge/matter/environment.js';

export const HOUSEHOLD_PIN = '258025';

const PIN_FEATURES = ['PinCredential', 'User', 'CredentialOverTheAirAccess'];
const SCHEDULE_FEATURES = ['WeekDayAccessSchedules', 'YearDayAccessSchedules'];
const LOCK_STATE = {
    ...{ lockState: DoorLock.LockState.Locked, lockType: DoorLock.LockType.DeadBolt, actuatorEnabled: true },
    ...{ operatingMode: DoorLock.OperatingMode.Normal, requirePinForRemoteOperation: false },
    ...{ numberOfTotalUsersSupported: 10, numberOfPinUsersSupported: 10, numberOfCredentialsSupportedPerUser: 2 },
    ...{ minPinCodeLength: 6, maxPinCodeLength: 8, credentialRulesSupport: { single: true } },
    ...{ wrongCodeEntryLimit: 200, userCodeTemporaryDisableTime: 1 },
};
const SCHEDULE_STATE = { numberOfWeekDaySchedulesSupportedPerUser: 2, numberOfYearDaySchedulesSupportedPerUser: 1 };

const FIRST_BRIDGE_HOST = 100;

let openHomes = 0;

const bytesOf = (digits) => new TextEncoder().encode(digits);

export function createMatterHome() {
    const simulator = new NetworkSimulator();
    const nodes = [];
    let hostCount = 1;
    let makersApp = null;
    const unplugged = [];
    const isFromUnplugged = ({ sourceAddress }) => unplugged.some((host) => host.shouldReceive(sourceAddress));
    simulator.router.intercept((packet, deliver) => isFromUnplugged(packet) || deliver(packet));
    openHomes++;

    async function startNode(type, options, parts = []) {
        const id = `node${++hostCount}`;
        const environment = isolatedEnvironment(id, simulator.addHost(hostCount));
        const node = await ServerNode.create(type, { id, environment, ...options });
        nodes.push(node);
        const endpoints = [];
        for (const [partType, state] of parts) endpoints.push(await node.add(partType, state));
        await node.start();
        return { node, endpoints };
    }

    async function startDevice(productName, parts) {
        const options = {
            basicInformation: { vendorName: 'Simulated', productName },
            // A typed code holds only the top four bits of the discriminator.
            commissioning: { passcode: 20202021 + hostCount, discriminator: (hostCount % 16) * 256 },
        };
        const { node, endpoints } = await startNode(ServerNode.RootEndpoint, options, parts);
        const share = () => node.act((agent) => agent.get(CommissioningServer).enterCommissionableMode());
        return { node, endpoints, share, code: node.state.commissioning.pairingCodes.manualPairingCode };
    }

    /**
     * A lock that was set up in its maker's app, with one household PIN, and is now offered for sharing. The library's
     * lock has no keypad, so `tryPin` has the maker's app offer it the digits, and the lock judges them itself. It
     * stores schedules and one-time users, and enforces neither.
     */
    async function addLock({ name = 'Matter lock', hasSchedules = true, hasOneTimeUsers = true } = {}) {
        const boltCommands = [];
        class WatchedLock extends DoorLockServer.with(...PIN_FEATURES, ...(hasSchedules ? SCHEDULE_FEATURES : [])) {
            setUser(request) {
                if (request.userType === DoorLock.UserType.DisposableUser && !hasOneTimeUsers) {
                    throw new StatusResponseError('This lock has no one-time users.', Status.InvalidCommand);
                }
                return super.setUser(request);
            }

            unlockDoor(request) {
                boltCommands.push(this.context.session.fabric.label);
                return super.unlockDoor(request);
            }

            unlockWithTimeout(request) {
                boltCommands.push(this.context.session.fabric.label);
                return super.unlockWithTimeout(request);
            }
        }
        const doorLock = { ...LOCK_STATE, ...(hasSchedules && SCHEDULE_STATE) };
        const parts = [[DoorLockDevice.with(WatchedLock), { doorLock }]];
        const { node, endpoints, code, share } = await startDevice(name, parts);

        const asController = { controller: { adminFabricLabel: 'Maker' }, commissioning: { enabled: false } };
        makersApp ??= await startNode(ServerNode.RootEndpoint.with(ControllerBehavior), asController);
        const peer = await makersApp.node.peers.commission({ pairingCode: code, ...discriminatorOf(node) });
        const commands = peer.endpoints.for(1).commandsOf(DoorLockClient);

        async function addHouseholdPin(userIndex, digits) {
            const change = {
                operationType: DoorLock.DataOperationType.Add,
                userIndex,
                userStatus: null,
                userType: null,
            };
            await commands.setUser({ ...change, userName: 'Household', userUniqueId: null, credentialRule: null });
            const credential = { credentialType: DoorLock.CredentialType.Pin, credentialIndex: userIndex };
            await commands.setCredential({ ...change, credential, credentialData: bytesOf(digits) });
        }
        await addHouseholdPin(1, HOUSEHOLD_PIN);
        await share();

        async function tryPin(digits) {
            const [{ status }] = await Promise.allSettled([commands.unlockDoor({ pinCode: bytesOf(digits) })]);
            if (status === 'fulfilled') await commands.lockDoor({});
            return status === 'fulfilled';
        }
        const removeUser = (userIndex) => commands.clearUser({ userIndex });
        const disableUser = (userIndex) =>
            commands.setUser({
                ...{ operationType: DoorLock.DataOperationType.Modify, userIndex },
                ...{ userName: null, userUniqueId: null, userType: null, credentialRule: null },
                userStatus: DoorLock.UserStatus.OccupiedDisabled,
            });
        return {
            ...{ code, node, tryPin, addHouseholdPin, removeUser, disableUser, boltCommands },
            events: endpoints[0].events.doorLock,
            state: () => endpoints[0].state.doorLock,
        };
    }

    async function addAlarm() {
        const type = SmokeCoAlarmDevice.with(SmokeCoAlarmServer.with('SmokeAlarm', 'CoAlarm'));
        const { endpoints, code } = await startDevice('Matter alarm', [[type]]);
        const set = (field) => (isOn) => endpoints[0].set({ smokeCoAlarm: { [field]: isOn ? 2 : 0 } });
        return { code, setSmoke: set('smokeState'), setCarbonMonoxide: set('coState') };
    }

    async function addSensors() {
        const { node, endpoints, code, share } = await startDevice('Matter sensor', [
            [ContactSensorDevice, { booleanState: { stateValue: true } }],
            [OccupancySensorDevice.with(OccupancySensingServer.with('PassiveInfrared'))],
        ]);
        return {
            ...{ node, code, share },
            setOpen: (isOpen) => endpoints[0].set({ booleanState: { stateValue: !isOpen } }),
            setMotion: (occupied) => endpoints[1].set({ occupancySensing: { occupancy: { occupied } } }),
        };
    }

    /** The bridge's place on the network. Once that is `unplug`ged, it comes back at a new address. */
    function openNetwork() {
        const host = simulator.addHost(FIRST_BRIDGE_HOST + unplugged.length);
        return Object.assign(host, { unplug: () => unplugged.push(host) });
    }

    async function stop() {
        await Promise.all(nodes.map((node) => node.close()));
        // A controller that was unplugged in the middle of its work leaves timers, which would keep the process alive.
        if (--openHomes === 0) for (const timer of [...Time.timers]) timer.stop();
    }

    return { addLock, addAlarm, addSensors, openNetwork, stop };
}

const discriminatorOf = (node) => ({ discriminator: node.state.commissioning.discriminator });
