import { test, workbench } from '../../support/fixtures.js';
import { newNumber } from '../../support/numbers.js';
import { credentialsOf } from '../../support/phoneCredentials.js';

const REAL_WAIT = { timeout: 60000 };

test('a Shelly’s alarm whose "clear" was lost is marked as checked, in a home with members', async ({ app, phone }) => {
    const owner = await credentialsOf(app);
    const homeId = owner.uid;
    await owner.call('account.setSafetyPin', { pin: '2580' });
    await owner.call('homes.save', { homeId, name: 'Lekki' });
    await owner.call('homes.saveNeighbour', {
        homeId,
        id: 'the-gateman',
        name: 'Musa',
        phone: newNumber(),
        textAtOnce: true,
    });
    await workbench.post('members', { ownerPhone: phone, phone: newNumber(), role: 'family', name: 'Ngozi' });
    const { address } = await owner.call('hardware.add', { hardware: 'smokeAlarm', name: 'Landing' });
    await fetch(`${address}/alarm`);

    await app.tap('Dismiss alert');
    await app.tap(/^Smoke alarm: Landing/);
    await app.tap('See who was told');
    await app.sees('Not seen yet');
    await app.look('incident-lost-clear');
    await app.look('incident-members', app.text('Musa').last());
    await app.tap('Mark as checked');
    await app.sees('The alarm has not said that it has stopped');
    await app.look('incident-lost-clear-check');
    await app.tap('Yes, it is safe');
    await app.sees('marked the alarm from Landing as checked');
    await app.seesNo('Still in alarm');
    await app.look('incident-lost-clear-ended');
});

test('a power cut is one line on Home and one entry, which later says when the power returned', async ({
    app,
    addDevice,
}) => {
    const detectors = [
        await addDevice({ kind: 'gasDetector', name: 'Cooker', heartbeatSec: 5 }),
        await addDevice({ kind: 'smokeDetector', name: 'Landing', heartbeatSec: 5 }),
    ];
    await Promise.all(detectors.map((detector) => detector.change({ powered: false })));
    await app
        .text(/offline since .* The power may be out/)
        .first()
        .waitFor(REAL_WAIT);
    await app.look('power-cut-line');
    await app.tap(/^Activity/);
    await app.text('2 devices offline').waitFor(REAL_WAIT);
    await app.look('power-cut-entry');
    for (const detector of detectors) await detector.change({ powered: true });
    await app.text('The power or network returned').waitFor(REAL_WAIT);
    await app.text('2 devices were offline').waitFor(REAL_WAIT);
    await app.look('power-cut-over');
});
