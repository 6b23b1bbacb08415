import { z } from 'zod';

import { cameraAddressSchema } from './cameras.js';

export const streamSchema = z
    .string()
    .min(1, { error: 'Enter the stream’s name.', abort: true })
    .max(100, { error: 'Use at most 100 characters.', abort: true })
    .regex(/^\w[\w.~-]*(\/\w[\w.~-]*)*$/, 'A stream’s name has only letters, digits, dots, dashes and slashes.');

/** Where an IP camera and its MediaMTX recorder are. Strict, so that a login can never be stored by mistake. */
export const recorderSchema = z.strictObject({
    liveUrl: cameraAddressSchema,
    stream: streamSchema,
    playbackUrl: cameraAddressSchema.nullable(),
    onvifUrl: cameraAddressSchema.nullable(),
    snapshots: z.boolean(),
    moves: z.boolean(),
    recorderLogin: z.boolean(),
    cameraLogin: z.boolean(),
});
