import { z } from 'zod';

import { detailsSchema } from './devices.js';
import { withoutBlanks } from './fields.js';

// A parked tracker sends only a heartbeat, and a dozing phone may put that off for a quarter of an hour.
const TRACKER = { kind: 'tracker', heartbeatSec: 900 };
const ALARM = { adapter: 'hook', heartbeatSec: null };

/** What people already own, which reports to a secret address. A device's `hardware` field is its key here. */
export const OWN_HARDWARE = {
    sparePhone: { ...TRACKER, adapter: 'osmand', model: 'Spare phone' },
    wiredTracker: { ...TRACKER, adapter: 'traccar', model: 'Wired tracker' },
    smokeAlarm: { ...ALARM, kind: 'smokeDetector', model: 'Shelly smoke detector' },
    gasAlarm: { ...ALARM, kind: 'gasDetector', model: 'Wired gas detector' },
};

/** It was added through "I already have one", so it has no pairing code and no set-up radio. */
export const isOwnHardware = (device) => Boolean(device.hardware ?? device.recorder);

/** It has no heartbeat, so it is never online or offline, and its silence says nothing. */
export const reportsAlarmsOnly = (device) => OWN_HARDWARE[device.hardware]?.adapter === 'hook';

export const ownDeviceSchema = z.discriminatedUnion('hardware', [
    detailsSchema.extend({ hardware: z.enum(['sparePhone', 'smokeAlarm', 'gasAlarm']) }),
    detailsSchema.extend({
        hardware: z.literal('wiredTracker'),
        uniqueId: z
            .string('Enter the tracker’s ID.')
            .overwrite(withoutBlanks)
            .regex(/^[\w-]{1,64}$/, 'Enter the tracker’s ID in letters and digits. Your installer knows it.'),
    }),
]);

const withScheme = (address) => (address.includes('://') ? address : `https://${address}`);

export const traccarLinkSchema = z.object({
    url: z
        .string()
        .max(300, 'That address is too long.')
        .overwrite((typed) => withScheme(typed.trim()))
        .regex(/^https:\/\//i, 'The address must start with https://, or the access key could be read on the way.')
        .pipe(z.url('Enter the tracking website’s address, like gps.example.com.')),
    token: z
        .string()
        .overwrite((typed) => withoutBlanks(typed.replace(/^\s*Bearer\s/i, '')))
        .regex(/^[\w.~+/=-]{1,1000}$/, 'Paste the access key that your installer gave you.'),
});
