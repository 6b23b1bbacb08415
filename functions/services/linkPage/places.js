/**
 * Draws where a phone or a vehicle is. A `place` is `{ fix, fixIsLive, trail, facts }`, and each of its facts is one row:
 * `{ label, value, note, ageMs, worrying }`. A note that gives an age has `ageMs`, so that the page can keep it true.
 */
import { drawMap, recentPart } from './map.js';
import { markup } from './markup.js';
import { isMoving } from '../../shared/fixes.js';
import { compassPoint, coordinatesOf, mapAppUrl } from '../../shared/geo.js';
import { ageInWords, lagosMoment, MINUTE_MS } from '../../shared/time.js';

const VEHICLE_FIX_LIVE_MS = 2 * MINUTE_MS;

export const positionFact = (fix, now, { worrying }) => ({
    label: 'Last position',
    value: lagosMoment(fix.at, now),
    note: ageInWords(fix.at, now),
    ageMs: Math.max(0, now - fix.at),
    worrying,
});

function viewSwitch({ trail }, { wholeTrail }) {
    if (wholeTrail) return markup`<a class="link" href="?">Show the latest part</a>`;
    return (
        recentPart(trail).length < trail.length && markup`<a class="link" href="?view=trail">Show the whole trail</a>`
    );
}

/** Without streets, a lone dot on a grid says nothing, so there is a drawing only when it can show a trail. */
function drawing(place, options) {
    if (!place.fix || (!options.tiles && place.trail.length < 2)) return null;
    const credit = options.tiles?.credit;
    return markup`<div class="map">${drawMap(place, options)}</div>
        ${credit && markup`<small class="credit">${credit}</small>`}${viewSwitch(place, options)}`;
}

function factRow({ label, value, note, ageMs, worrying }) {
    const age = ageMs >= 0 && markup` data-age="${ageMs}"`;
    return markup`<tr><th scope="row">${label}</th>
        <td class="${worrying && 'worrying'}"><b>${value}</b> <small${age}>${note}</small></td></tr>`;
}

/** A card may have a `title` with a `note` under it. With `mapLinkWords` it ends in a link to the map app. */
export function placeCard(place, { title, note, mapLinkWords }, options) {
    const mapUrl = place.fix && mapLinkWords && mapAppUrl(place.fix, options);
    return markup`<div class="card">${title && markup`<div class="title"><h2>${title}</h2><small>${note}</small></div>`}
        ${drawing(place, options)}<table>${place.facts.map(factRow)}</table>
        ${mapUrl && markup`<a class="link ruled" href="${mapUrl}">${mapLinkWords}</a>`}
    </div>`;
}

function motionFact(fix, live) {
    if (fix.speedKmh === null) return null;
    const label = live ? 'Speed' : 'Speed then';
    if (!isMoving(fix)) return { label, value: 'Not moving' };
    const note = fix.heading !== null && `going ${compassPoint(fix.heading)}`;
    return { label, value: `${Math.round(fix.speedKmh)} km/h`, note };
}

function trackerFact({ removedAt, powerLost }, now) {
    const trouble = { label: 'Tracker', worrying: true };
    if (removedAt) return { ...trouble, value: 'Removed in the app', note: `at ${lagosMoment(removedAt, now)}` };
    return powerLost && { ...trouble, value: 'Power cut off' };
}

/** The place of a vehicle, from its `{ name, position, powerLost }` and, if it has them, its `trail` and `removedAt`. */
export function vehiclePlace(vehicle, now) {
    const { name, position: fix, trail = [] } = vehicle;
    const fixIsLive = Boolean(fix) && !vehicle.removedAt && now - fix.at < VEHICLE_FIX_LIVE_MS;
    const ofFix = fix && [
        positionFact(fix, now, { worrying: !fixIsLive }),
        { label: 'Coordinates', value: coordinatesOf(fix) },
        motionFact(fix, fixIsLive),
    ];
    return { name, fix, fixIsLive, trail, facts: [...(ofFix ?? []), trackerFact(vehicle, now)].filter(Boolean) };
}
