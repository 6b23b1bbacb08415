/** Every address here is this file's own listener, so even a broken guard could connect to nothing else. */
import assert from 'node:assert/strict';
import dns from 'node:dns';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import { after, mock, test } from 'node:test';

import { HOST } from '../../../dev/addresses.js';
import { outboundToPort } from '../../../dev/hardware/mockTraccar.js';
import { publicOutbound } from '../../../functions/services/outbound.js';

const PAGES = {
    '/moved': (response) => response.writeHead(302, { Location: '/small' }).end(),
    '/small': (response) => response.end('Ẹ káàbọ̀'),
    '/huge': (response) => response.end('x'.repeat(300 * 1024)),
    '/endless': (response) => response.write('x'),
};

let connections = 0;
const listener = createServer((request, response) => PAGES[request.url](response)).listen(0, HOST);
await once(
    listener.on('connection', () => connections++),
    'listening',
);
after(() => listener.close().closeAllConnections());
const { port } = listener.address();

mock.method(dns, 'lookup', (_name, { all }, answer) =>
    setImmediate(() => (all ? answer(null, [{ address: HOST, family: 4 }]) : answer(null, HOST, 4))),
);
syncBuiltinESMExports();

test('no connection is made to an address that is not public, however it is spelt, or over plain HTTP', async () => {
    for (const host of ['gps.example', 'localhost', HOST, '2130706433', '0x7f.1', `[::ffff:${HOST}]`]) {
        await assert.rejects(publicOutbound(`https://${host}:${port}/small`), /is not allowed/, host);
    }
    await assert.rejects(publicOutbound(`http://gps.example:${port}/small`), { code: 'ERR_INVALID_PROTOCOL' });
    assert.equal(connections, 0);
});

test('no redirect is followed, and a reply is limited in size and time', async () => {
    const get = (path) => outboundToPort(port)(`https://gps.example:${port}${path}`);
    assert.deepEqual(await get('/small'), { status: 200, text: 'Ẹ káàbọ̀' });
    assert.deepEqual(await get('/moved'), { status: 302, text: '' });
    await assert.rejects(get('/huge'), RangeError);
    await assert.rejects(get('/endless'), { name: 'AbortError' });
});
