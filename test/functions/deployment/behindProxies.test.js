import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { postJson } from '../../../dev/postJson.js';
import { addressOf } from '../../../functions/services/http.js';
import { addContacts, sosIdentity } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const LINK_URL = 'https://maigadi.example';
Object.assign(process.env, { MAIGADI_LINK_URL: `${LINK_URL}/`, MAIGADI_PROXIES: '203.0.113.9, 2001:db8::/32' });

const world = await startTestServer();
after(world.stop);
const owner = await world.signIn();

/** Firebase Hosting and load balancers hand the function the whole path, its own name included. */
const throughProxy = (path) => `${world.url}/${path.split('/')[1]}${path}`;

test('an SOS text has the short link, which opens through Hosting and at the function’s own address', async () => {
    await addContacts(owner, 1);
    const session = sosIdentity(world.now());
    await owner.sos('sos.report', { ...session, status: 'active' });
    const path = `/s/${session.shareToken}`;
    assert.ok(world.sms.sent.at(-1).body.endsWith(` ${LINK_URL}${path}`));
    for (const url of [throughProxy(path), throughProxy(`${path}?view=trail`), world.url + path]) {
        assert.equal((await fetch(url)).status, 200);
    }
});

test('a secret address does not go through Hosting, and devices work behind a load balancer', async () => {
    const { address } = await owner.call('hardware.add', { hardware: 'smokeAlarm', name: 'Landing' });
    assert.ok(address.startsWith(`${process.env.MAIGADI_PUBLIC_URL}/device/`));

    const { secret: token } = await owner.addDevice({ kind: 'tracker' });
    const { time } = await postJson(throughProxy('/device/v1/sync'), { boot: 1, seq: 1 }, { token });
    assert.equal(time, world.now());
});

test('the caller is the last address that is not a proxy of ours, whatever was forged before it', () => {
    const callerIn = (list) => addressOf({ headers: { 'x-forwarded-for': list } });
    assert.equal(callerIn('198.51.100.7'), '198.51.100.7');
    assert.equal(callerIn('198.51.100.7,203.0.113.9'), '198.51.100.7');
    assert.equal(callerIn('192.0.2.1, rubbish, 198.51.100.7, 2001:db8::1, 203.0.113.9'), '198.51.100.7');
    assert.equal(callerIn('192.0.2.1, 203.0.113.9, 198.51.100.7'), '198.51.100.7');
    assert.equal(callerIn('rubbish'), 'rubbish');
    assert.equal(callerIn(undefined), 'direct');
});
