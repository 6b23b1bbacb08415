/** The Matter library's own devices, on a network that exists only in this process. */
import { CommissioningServer, ControllerBehavior, NetworkSimulator, ServerNode } from '@matter/main';
import { DoorLockClient, DoorLockServer } from '@matter/main/behaviors/door-lock';
import { OccupancySensingServer } from '@matter/main/behaviors/occupancy-sensing';
import { SmokeCoAlarmServer } from '@matter/main/behaviors/smoke-co-alarm';
import { DoorLock } from '@matter/main/clusters/door-lock';
import { ContactSensorDevice } from '@matter/main/devices/contact-sensor';
import { DoorLockDevice } from '@matter/main/devices/door-lock';
import { OccupancySensorDevice } from '@matter/main/devices/occupancy-sensor';
import { SmokeCoAlarmDevice } from '@matter/main/devices/smoke-co-alarm';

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

const bytesOf = (digits) => new TextEncoder().encode(digits);

export function createMatterHome() {
    const simulator = new NetworkSimulator();
    const nodes = [];
    let hostCount = 1;
    let makersApp = null;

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
        return { node, endpoints, code: node.state.commissioning.pairingCodes.manualPairingCode };
    }

    /**
     * A lock that was set up in its maker's app, with one household PIN, and is now offered for sharing. The library's
     * lock has no keypad, so `tryPin` has the maker's app offer it the digits, and the lock judges them itself.
     */
    async function addLock({ name = 'Matter lock', hasSchedules = true } = {}) {
        const boltCommands = [];
        class WatchedLock extends DoorLockServer.with(...PIN_FEATURES, ...(hasSchedules ? SCHEDULE_FEATURES : [])) {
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
        const { node, endpoints, code } = await startDevice(name, [[DoorLockDevice.with(WatchedLock), { doorLock }]]);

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
        await node.act((agent) => agent.get(CommissioningServer).enterCommissionableMode());

        async function tryPin(digits) {
            const [{ status }] = await Promise.allSettled([commands.unlockDoor({ pinCode: bytesOf(digits) })]);
            if (status === 'fulfilled') await commands.lockDoor({});
            return status === 'fulfilled';
        }
        const removeUser = (userIndex) => commands.clearUser({ userIndex });
        return {
            code,
            node,
            tryPin,
            addHouseholdPin,
            removeUser,
            boltCommands,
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
        const { endpoints, code } = await startDevice('Matter sensor', [
            [ContactSensorDevice, { booleanState: { stateValue: true } }],
            [OccupancySensorDevice.with(OccupancySensingServer.with('PassiveInfrared'))],
        ]);
        return {
            code,
            setOpen: (isOpen) => endpoints[0].set({ booleanState: { stateValue: !isOpen } }),
            setMotion: (occupied) => endpoints[1].set({ occupancySensing: { occupancy: { occupied } } }),
        };
    }

    return {
        ...{ addLock, addAlarm, addSensors },
        openNetwork: () => simulator.addHost(1),
        stop: () => Promise.all(nodes.map((node) => node.close())),
    };
}

const discriminatorOf = (node) => ({ discriminator: node.state.commissioning.discriminator });
