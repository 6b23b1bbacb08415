import { defineInt, defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

import { parseSettings } from '../shared/parseSettings.js';

export const REGION = 'europe-west1';

export const keySecret = defineSecret('MAIGADI_KEY');

export const warmInstances = defineInt('MAIGADI_WARM_INSTANCES', {
    default: 1,
    description: 'Instances of the SOS and device functions kept running, so that no alarm waits for a cold start',
});

const schema = z.object({
    MAIGADI_KEY: z.string('is not set').min(32, 'must have at least 32 characters'),
    MAIGADI_PUBLIC_URL: z.url('must be the address of the functions').overwrite((url) => url.replace(/\/+$/, '')),
    MAIGADI_TILE_URL: z
        .string()
        .regex(/^$|^https?:\/\/[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/, 'must be an address with {z}, {x} and {y}')
        .default(''),
    MAIGADI_TILE_CREDIT: z.string().default(''),
});

let parsed;

/** Read on first use, because secrets are absent while a deploy inspects the code. */
export const settings = () => (parsed ??= parseSettings(schema, process.env, 'functions/.env.example'));
