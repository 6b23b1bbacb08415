import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';

import { newSosHousehold } from './sosHousehold.js';
import { startTestServer } from './testServer.js';

export const fixAt = (at, lat = 6.4541) => ({ lat, lng: 3.3947, accuracyM: 12, at });

/** A test server for the calling file, on which no test's timers or refusals reach the next. */
export async function startSosWorld() {
    const world = await startTestServer();
    after(() => world.stop());
    afterEach(() => {
        world.sms.behaviour = null;
        world.loseTimers();
    });

    /** A new household whose phone has sent its first report. */
    async function beginSos(fields) {
        const home = await newSosHousehold(world);
        const sos = home.newSos();
        await sos.report({ fixes: [fixAt(world.now())], ...fields });
        return { home, sos };
    }

    function refuseTextsTo({ phone }) {
        world.sms.behaviour = ({ to }) => assert.notEqual(to, phone);
    }

    return { ...world, beginSos, refuseTextsTo };
}
