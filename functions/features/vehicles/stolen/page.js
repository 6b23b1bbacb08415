/** The page of a stolen vehicle. It names nobody, and shows nothing from before the theft. */
import { findDevice } from '../../../records/devices.js';
import { drawingOptions, footnotes, frame, headlineCard, sendPage, tokenIn } from '../../../services/linkPage/frame.js';
import { markup } from '../../../services/linkPage/markup.js';
import { placeCard, vehiclePlace } from '../../../services/linkPage/places.js';
import { Transaction } from '../../../services/Transaction.js';
import { isEngineCut } from '../../../shared/engine.js';
import { withoutSpikes } from '../../../shared/fixes.js';
import { mapAppUrl } from '../../../shared/geo.js';
import { devicePath, stolenLinkPath } from '../../../shared/paths.js';
import { displayPhone } from '../../../shared/phone.js';
import { extendTrail } from '../../../shared/sos.js';
import { descriptionWords } from '../../../shared/theft.js';
import { HOUR_MS, lagosMoment, MINUTE_MS } from '../../../shared/time.js';
import { trackStart, unpackFixes } from '../../../shared/tracks.js';
import { loadVehicle, vehiclePaths } from '../records.js';

const PREVIEW = { title: 'Maigadi: stolen vehicle', description: 'A private link to where a stolen vehicle is.' };

// The trail begins this long before the alarm, because the vehicle is already some way off when that rings.
const LEAD_IN_MS = MINUTE_MS;
// These keep a refresh as cheap after a week as after an afternoon.
const MOST_TRIPS = 10;
const MOST_HOURS = 6;
const MOST_FIXES_WEIGHED = 1000;
const TRAIL_POINTS = 150;

function hoursOf({ routeFrom, routeTo }) {
    const first = trackStart(routeFrom);
    return Array.from({ length: (trackStart(routeTo) - first) / HOUR_MS + 1 }, (_, index) => first + index * HOUR_MS);
}

/** Only the hours in which it was driven are read, so that a night in a yard does not crowd out the way there. */
async function readTrail(tx, device, { theft, history, position }) {
    if (!position) return [];
    const from = theft.since - LEAD_IN_MS;
    const trips = await tx.list(devicePath(device, 'trips'), { orderBy: ['startAt', 'desc'], limit: MOST_TRIPS });
    const driven = [...trips, history.underway].filter(Boolean).flatMap(hoursOf);
    const hours = [...new Set([...driven, trackStart(position.at)])]
        .filter((startAt) => startAt + HOUR_MS > from)
        .sort((one, other) => one - other)
        .slice(-MOST_HOURS);
    const tracks = await Promise.all(hours.map((startAt) => tx.peek(devicePath(device, 'tracks', startAt))));
    const fixes = [...tracks.filter(Boolean), history.unfiled]
        .flatMap(unpackFixes)
        .filter(({ at }) => at >= from && at <= position.at);
    const stride = Math.ceil(fixes.length / MOST_FIXES_WEIGHED);
    const weighed = withoutSpikes(fixes.filter((_fix, index) => (fixes.length - 1 - index) % stride === 0));
    return extendTrail([], weighed, TRAIL_POINTS);
}

function stolenPage(vehicle, now, options) {
    const { description, expiresAt, theft } = vehicle;
    const place = vehiclePlace(vehicle, now);
    const facts = [
        ...place.facts,
        { label: 'Missing since', value: `About ${lagosMoment(theft.since, now)}` },
        ...(isEngineCut({ vehicle }) ? [{ label: 'Engine', value: 'Cut remotely' }] : []),
    ];
    const headline = {
        tone: 'alarm',
        state: 'Reported stolen',
        headline: descriptionWords(description) || 'A vehicle',
        detail: 'If you are not the police, do not go near it or try to stop it. Show them this page.',
    };
    const unplaced = { title: 'No position yet', note: 'It will show here as soon as the tracker sends one.' };
    const body = markup`
        ${headlineCard(headline, now)}
        ${place.fix && markup`<a class="button main" href="${mapAppUrl(place.fix, options)}">Open in maps</a>`}
        ${placeCard({ ...place, facts }, place.fix ? {} : unplaced, options)}
        <a class="button" href="tel:${description.phone}">Call the owner on ${displayPhone(description.phone)}</a>
        <a class="button alarm" href="tel:112">Call 112</a>
        ${footnotes({ refreshing: true, expiresAt })}`;
    return frame(body, { refreshing: true, preview: PREVIEW });
}

const ENDED_PAGE = frame(
    markup`<div class="top calm"><p class="state">Maigadi</p><h1>This link has ended</h1>
        <p>It was stopped, or it has expired. The vehicle may have been found. Ask whoever sent you the link.</p></div>`,
    { refreshing: false, preview: PREVIEW },
);

export async function serveStolenPage(server, request, response, { ownerId, deviceId, holderId }) {
    const tx = new Transaction(server);
    const ids = { ownerId, id: deviceId };
    const parts = [stolenLinkPath(ids, holderId), ...vehiclePaths(ids)].map((path) => tx.peek(path));
    const [device, link] = await Promise.all([findDevice(tx, { ownerId, deviceId }), ...parts]);
    if (!device || !link?.url.endsWith(tokenIn(request)) || tx.now >= link.expiresAt) {
        return sendPage(request, response, ENDED_PAGE, 404);
    }
    const vehicle = await loadVehicle(tx, device);
    const shown = { ...vehicle, trail: await readTrail(tx, device, vehicle), expiresAt: link.expiresAt };
    return sendPage(request, response, stolenPage(shown, tx.now, drawingOptions(request)));
}
