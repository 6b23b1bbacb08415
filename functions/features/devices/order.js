import { z } from 'zod';

export const counterSchema = z.int().min(0);

/** Orders by boot count and sequence number, never by the device's clock, which a power cut resets. */
export const comesAfter = (report, last) =>
    !last || report.boot > last.boot || (report.boot === last.boot && report.seq > last.seq);
