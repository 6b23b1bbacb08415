import { BlockList, isIP } from 'node:net';

import { declaredParams, defineInt, defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

import { parseSettings } from '../shared/parseSettings.js';

export const REGION = 'europe-west1';

export const keySecret = defineSecret('MAIGADI_KEY');

/** Our key, and every secret that the operator's providers have defined. A function gets only those that it lists. */
export const declaredSecrets = () => declaredParams.filter((param) => param.constructor.type === 'secret');

export const warmInstances = defineInt('MAIGADI_WARM_INSTANCES', {
    default: 1,
    description: 'Instances of the SOS and device functions kept running, so that no alarm waits for a cold start',
});

export const maxInstances = defineInt('MAIGADI_MAX_INSTANCES', {
    default: 100,
    description: 'The most instances that each function may run. Allow one for every 100 households',
});

const address = (error) => z.url({ protocol: /^https?$/, error }).overwrite((url) => url.replace(/\/+$/, ''));

const familyOf = (ip) => (isIP(ip) === 6 ? 'ipv6' : 'ipv4');

function listOfRanges(ranges) {
    const list = new BlockList();
    for (const [ip, bits] of ranges.map((range) => range.split('/'))) {
        if (bits) list.addSubnet(ip, Number(bits), familyOf(ip));
        else list.addAddress(ip, familyOf(ip));
    }
    return list;
}

const range = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const schema = z.object({
    MAIGADI_KEY: z.string('is not set').min(32, 'must have at least 32 characters'),
    MAIGADI_PUBLIC_URL: address('must be the address of the functions'),
    MAIGADI_LINK_URL: z.preprocess((url) => url || undefined, address('must start with https://').optional()),
    MAIGADI_PROXIES: z
        .string()
        .default('')
        .transform((list) => list.split(/[\s,]+/).filter(Boolean))
        .refine((list) => list.every((each) => range.safeParse(each).success), 'must list IP addresses or ranges')
        .transform(listOfRanges),
    MAIGADI_RELAY_MINUTES: z.preprocess(
        (minutes) => minutes || undefined,
        z.coerce.number('must be a number of minutes').min(0, 'must be 0 or more').default(1000),
    ),
    MAIGADI_TILE_URL: z
        .string()
        .regex(/^$|^https?:\/\/[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/, 'must be an address with {z}, {x} and {y}')
        .default(''),
    MAIGADI_TILE_CREDIT: z.string().default(''),
});

let parsed;

/** Read on first use, because secrets are absent while a deploy inspects the code. */
export const settings = () => (parsed ??= parseSettings(schema, process.env, 'functions/.env.example'));

export const isTrustedProxy = (ip) => settings().MAIGADI_PROXIES.check(ip, familyOf(ip));
