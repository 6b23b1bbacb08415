import { addOwnDevice, replaceAddress } from './addresses.js';
import { alarmHookRoute, endTest, TEST_OVER_TASK } from './alarmHook.js';
import { osmandRoute } from './osmand.js';
import { carryCommands } from './traccar/commands.js';
import { forwardingRoute } from './traccar/forwarding.js';
import { linkTraccar, unlinkTraccar } from './traccar/link.js';

export const hardware = {
    actions: {
        'hardware.add': addOwnDevice,
        'hardware.replaceAddress': replaceAddress,
        'hardware.linkTraccar': linkTraccar,
        'hardware.unlinkTraccar': unlinkTraccar,
    },
    tasks: { [TEST_OVER_TASK]: endTest },
    deviceRoutes: [alarmHookRoute, osmandRoute, forwardingRoute],
    deviceFamily: { kinds: ['tracker'], onVehicleChange: carryCommands },
};
