import { userPath } from '../../../functions/shared/paths.js';
import { documentsIn } from '../../support/emulatorData.js';
import { expect, test } from '../../support/fixtures.js';
import { credentialsOf } from '../../support/phoneCredentials.js';

const PAST_TWO_HEARTBEATS = { timeout: 60_000 };

/** The screen looks the same before and after the bridge has taken up a search. */
async function searchStatus(uid) {
    const { fields } = (await documentsIn(userPath(uid), 'devices')).find((device) => device.fields.bridge);
    return fields.bridge.mapValue.fields.search.mapValue.fields.status.stringValue;
}

test('a search that fails, and a bridge that loses power', async ({ app, addDevice }) => {
    const bridge = await addDevice({ kind: 'bridge', name: 'Hall bridge', heartbeatSec: 5 });
    await app.tap(/^Hall bridge/);
    await app.tap('Add the 4 devices it found');
    await app.tap(/^Landing smoke/);
    await app.tap('Save');
    await app.sees('Already added');

    await app.tap(/^Zigbee device/);
    await app.sees('Now put the device into pairing mode');
    const { uid } = await credentialsOf(app);
    await expect.poll(() => searchStatus(uid)).toBe('running');
    await bridge.change({ powered: false });
    await app.sees('Hall bridge is offline', PAST_TWO_HEARTBEATS);
    await app.seesNo('Now put the device into pairing mode');
    await app.look('bridge-offline-adding');
    await app.tap('Back');
    await app.sees('Not watching');
    await expect(app.button(/^Landing smoke/)).toContainText('Offline since');
    await app.look('bridge-offline');

    await bridge.change({ powered: true });
    await app.tap('Add the 3 devices it found');
    await app.sees('The bridge restarted while it was looking');
    await app.look('bridge-search-failed', app.text('Nothing was added'));
});
