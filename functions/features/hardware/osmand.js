/** The OsmAnd protocol, which Traccar Client speaks: as a query, a form or JSON. */
import { addressRoute } from './addresses.js';
import { loadTracker, trackerReport } from './trackerReport.js';
import { readKmh, readMoment, readNumber, readText } from './values.js';
import { applyReport } from '../devices/report.js';
import { vehiclePaths } from '../vehicles/records.js';

function fromParameters({ timestamp, location, speed, speedUnit = 'knots', batt, ...named }, now) {
    const at = timestamp === undefined ? now : readMoment(timestamp);
    const [lat, lng] = location ? readText(location).split(',') : [named.lat, named.lon];
    const motion = { speedKmh: readKmh(speed, speedUnit), heading: named.bearing ?? named.heading };
    return {
        madeAt: at,
        fix: lat === undefined && lng === undefined ? null : { ...named, at, lat, lng, ...motion },
        attributes: { ignition: named.ignition, charge: named.charge, alarm: named.alarm, batteryLevel: batt },
    };
}

function fromJson({ timestamp, coords, battery, alarm, extras }) {
    const at = readMoment(timestamp);
    const { latitude, longitude, speed, heading, accuracy } = coords ?? {};
    return {
        madeAt: at,
        fix: coords && { at, lat: latitude, lng: longitude, speedKmh: readKmh(speed, 'mps'), heading, accuracy },
        attributes: {
            charge: battery?.is_charging,
            alarm: alarm ?? extras?.alarm,
            batteryLevel: readNumber(battery?.level) * 100,
        },
    };
}

export function readOsmand({ headers, query, body }, now) {
    const type = headers['content-type'];
    if (/^application\/json/i.test(type) && body?.location) return fromJson(body.location);
    return fromParameters({ ...(/urlencoded/i.test(type) && body), ...query }, now);
}

/** The address as a person sends it to the phone: with no report in it, or with OsmAnd's "{0}" not yet filled in. */
const isBareAddress = ({ speedUnit: _unit, ...fields }) =>
    Object.keys(fields).length === 0 || /^[{%]/.test(readText(fields.lat));

export const osmandRoute = addressRoute({
    adapter: 'osmand',
    methods: ['GET', 'POST'],
    reads: vehiclePaths,
    async take(tx, device, request) {
        if (request.method === 'GET' && isBareAddress(request.query)) return;
        const tracker = await loadTracker(tx, device);
        await applyReport(tx, device, trackerReport(readOsmand(request, tx.now), tracker, tx.now));
    },
});
