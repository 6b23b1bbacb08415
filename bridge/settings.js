import { homedir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

import { isLocalHost } from '../functions/shared/cameras.js';
import { parseSettings } from '../functions/shared/parseSettings.js';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

const isPrivateLine = (url) => url.startsWith('https:') || LOOPBACK_HOSTS.includes(URL.parse(url)?.hostname);

const serverUrlSchema = z
    .url({ protocol: /^https?$/, error: 'must be the address of the Maigadi server, like https://example.com' })
    .refine(isPrivateLine, 'must start with https://, or guest PINs could be read on the way')
    .overwrite((url) => url.replace(/(\/device(\/v1)?)?\/*$/, ''));

const schema = z.object({
    MAIGADI_PUBLIC_URL: serverUrlSchema,
    MAIGADI_BRIDGE_DIR: z.string().default(join(homedir(), '.maigadi-bridge')),
    MAIGADI_MQTT_URL: z
        .url({ protocol: /^(mqtts?|wss?)$/, error: 'must be the address of a broker, like mqtt://127.0.0.1:1883' })
        .optional(),
    MAIGADI_MQTT_TOPIC: z
        .string()
        .regex(/^[^#+]*[^#+/]$/, 'must be the base topic of Zigbee2MQTT')
        .default('zigbee2mqtt'),
    MAIGADI_RECORDINGS_DIR: z.string().optional(),
    MAIGADI_RECORDINGS_GB: z.coerce.number('must be a number of gigabytes, like 200').positive().default(16),
    MAIGADI_BRIDGE_ADDRESS: z
        .ipv4('must be an address like 192.168.1.20')
        .refine(isLocalHost, 'must be the bridge’s address on the home network')
        .optional(),
});

/** A setting that is left empty counts as absent. */
export function readSettings(environment, { needsServer }) {
    const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
    const wanted = needsServer ? schema : schema.omit({ MAIGADI_PUBLIC_URL: true });
    return parseSettings(wanted, Object.fromEntries(given), 'docs/bridge.md');
}
