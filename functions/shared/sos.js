import { z } from 'zod';

import { idSchema, latSchema, lngSchema, tidy, timeSchema } from './fields.js';
import { distanceM } from './geo.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

export const COUNTDOWN_MS = 5 * SECOND_MS;
export const REPORT_EVERY_MS = 10 * SECOND_MS;
export const FRESH_FIX_MS = MINUTE_MS;
export const MAX_FIXES_PER_REPORT = 120;
const EXACT_WITHIN_M = 200;
// Two readings of the time can differ by this much through delay alone.
export const CLOCK_TOLERANCE_MS = 30 * SECOND_MS;

// This is clear speech, and at about 45 KB for a clip it still uploads on 2G.
export const AUDIO_BITS_PER_SEC = 24000;
export const EVIDENCE_FORMATS = { jpg: 'image/jpeg', aac: 'audio/aac', m4a: 'audio/mp4', webm: 'audio/webm' };

/** A receiver with no fix reports 0,0, which would send help to the Gulf of Guinea. */
export const sosFixSchema = z
    .object({
        lat: latSchema,
        lng: lngSchema,
        at: timeSchema,
        accuracyM: z.number().positive().transform(Math.ceil).nullable().catch(null),
    })
    .refine(({ lat, lng }) => lat !== 0 || lng !== 0);

/** A bad position or battery level is left out, because it must never be the reason that an SOS is refused. */
export const sosReportSchema = z.object({
    id: idSchema,
    shareToken: z.string().regex(/^[\w-]{32}$/, 'A share token has 32 letters, digits or dashes.'),
    senderKey: idSchema,
    status: z.enum(['countdown', 'active', 'ended', 'cancelled']),
    startedAt: timeSchema,
    endedAt: timeSchema.nullish(),
    seal: z.string().max(64).nullable().catch(null),
    sentAt: timeSchema.optional(),
    // How far the phone's clock has been set forward since the tap. Every time here is by the clock as it is now.
    clockSetMs: z.int().catch(0),
    opened: z.boolean().default(false),
    discreet: z.boolean().catch(false),
    batteryPct: z.int().min(0).max(100).nullable().catch(null),
    fixes: z
        .array(sosFixSchema.catch(null))
        .catch([])
        .transform((fixes) => fixes.filter(Boolean).slice(-MAX_FIXES_PER_REPORT)),
});

// An SOS silences alerts for at most this long. It may have been forgotten, or ended while the phone was offline, and
// alarms must not stay silent all night.
const SOS_SILENCE_MS = 2 * HOUR_MS;
const DANGERS_TO_LIFE = ['gas', 'smoke', 'carbonMonoxide'];

/**
 * Whether an alert must make no sound on the phone that is running this SOS. Only a discreet one silences anything, since
 * its owner may be hiding, and gas and fire ring even then. `kind` is the alert's kind of incident, if it has one.
 */
export const silencesAlert = ({ startedAt, discreet }, kind, now) =>
    Boolean(discreet) && now - startedAt < SOS_SILENCE_MS && !DANGERS_TO_LIFE.includes(kind);

export const shareLink = (functionsUrl, shareToken) => `${functionsUrl}/s/${shareToken}`;

export const lastFixOf = ({ lastLat, lastLng, lastAccuracyM, lastFixAt }) =>
    lastFixAt ? { lat: lastLat, lng: lastLng, accuracyM: lastAccuracyM, at: lastFixAt } : null;

/** A position from the mobile network, or from a phone without precise location, must not pass for an exact one. */
export const isApproximate = ({ accuracyM }) => accuracyM > EXACT_WITHIN_M;

/** A last known place from hours before is no part of the trail. */
export const belongsToTrail = ({ startedAt }, { at }) => at > startedAt - FRESH_FIX_MS;

const STILL_WITHIN_M = 5;

const detourM = (from, corner, to) => distanceM(from, corner) + distanceM(corner, to) - distanceM(from, to);

/** Drops the points whose loss shortens the route least, until `max` are left. The first and last always stay. */
export function thinTrail(points, max) {
    const kept = [...points];
    if (kept.length <= max) return kept;

    const worthAt = (index) =>
        index > 0 && index < kept.length - 1 ? detourM(kept[index - 1], kept[index], kept[index + 1]) : Infinity;
    const worths = kept.map((_, index) => worthAt(index));
    while (kept.length > max) {
        const least = worths.indexOf(Math.min(...worths));
        kept.splice(least, 1);
        worths.splice(least - 1, 3, worthAt(least - 1), worthAt(least));
    }
    return kept;
}

/**
 * Adds fixes to a trail, and skips those where the phone lay still, so that a long wait does not crowd out the route.
 */
export function extendTrail(trail, fixes, max) {
    const points = [...trail];
    for (const { lat, lng, at } of fixes) {
        const moved = points.length === 0 || distanceM(points.at(-1), { lat, lng }) > STILL_WITHIN_M;
        if (moved) points.push({ lat, lng, at });
    }
    return thinTrail(points, max);
}

export const packTrail = (points) => points.map(({ lat, lng, at }) => [lat.toFixed(5), lng.toFixed(5), at]).join(' ');

export function unpackTrail(packed) {
    return (packed ? packed.split(' ') : []).map((point) => {
        const [lat, lng, at] = point.split(',').map(Number);
        return { lat, lng, at };
    });
}

export const CHECK_IN_GRACE_MS = 10 * MINUTE_MS;
export const CHECK_IN_MORE_MS = 30 * MINUTE_MS;
export const CHECK_IN_LONGEST_MS = DAY_MS;
export const NOTE_MAX_CHARS = 300;

export const noteSchema = z.string().overwrite(tidy).max(NOTE_MAX_CHARS, `Use at most ${NOTE_MAX_CHARS} characters.`);
