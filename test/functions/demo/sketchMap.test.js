import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lagosDrive } from '../../../dev/drives/lagosDrive.js';
import { dayOfErrands, ERRANDS } from '../../../dev/drives/schoolRun.js';
import { distanceToLeg, legsOf } from '../../../dev/map/plane.js';
import { drawTile } from '../../../dev/map/tiles.js';
import { frameView, TILE_PX } from '../../../functions/services/linkPage/projection.js';

/** The tile that a link page would show under `fix`, and the pixel of it that the fix is on. */
function tileUnder(fix) {
    const { zoom, left, top, place } = frameView({ fix, points: [], width: TILE_PX, height: TILE_PX });
    const onWorld = [left + place(fix)[0], top + place(fix)[1]];
    const [x, y] = onWorld.map((px) => Math.floor(px / TILE_PX));
    return { svg: drawTile({ zoom, x, y }), pixel: onWorld.map((px) => px % TILE_PX) };
}

test('the made-up drives keep to the main roads of the sketch map', () => {
    const fixes = [...lagosDrive(), ...dayOfErrands(0, Object.values(ERRANDS))];
    for (const fix of fixes.filter((_fix, index) => index % 9 === 0)) {
        const { svg, pixel } = tileUnder(fix);
        const roads = /var\(--road\)[^>]* d="M([^"]+)"/.exec(svg)[1].split('M');
        const legs = roads.flatMap((road) => legsOf(road.split(' ').map((corner) => corner.split(',').map(Number))));
        assert.ok(
            legs.some((leg) => distanceToLeg(pixel, leg) < 3),
            `${fix.lat}, ${fix.lng} is off the road`,
        );
    }
});

test('far from the demo, the sketch map invents nothing', () => {
    assert.doesNotMatch(tileUnder({ lat: 9.0765, lng: 7.3986 }).svg, /<path|<text/);
});
