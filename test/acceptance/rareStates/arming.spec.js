import { ENTRY_MS } from '../../../functions/shared/arming.js';
import { homePath } from '../../../functions/shared/homes.js';
import { changeField } from '../../support/emulatorData.js';
import { test, workbench } from '../../support/fixtures.js';
import { credentialsOf } from '../../support/phoneCredentials.js';

test('the entry delay, and a sensor that was tampered with', async ({ app, addDevice, phone }) => {
    const hall = await addDevice({ kind: 'motionSensor', name: 'Yàrá Olúwafúnmiláyọ̀', place: 'Upstairs' });
    await hall.change({ motion: true, tampered: true });
    await app.tap(/^Yàrá/);
    await app.sees('Tampered with');
    await app.look('sensor-tampered');
    await app.tap('Back');

    const { uid } = await credentialsOf(app);
    await workbench.post('mode', { ownerPhone: phone, mode: 'away' });
    await app.sees(/s to leave/);
    for (const [field, integerValue] of Object.entries({
        since: Date.now() - 9e6,
        entryDueAt: Date.now() + ENTRY_MS,
    })) {
        const arming = { mapValue: { fields: { [field]: { integerValue } } } };
        await changeField(homePath({ ownerId: uid, id: uid }), `arming.${field}`, { arming });
    }
    await app.sees(/The alarm rings in/);
    await app.look('entry-banner');
    await app.tap(/turn Away off/);
    await app.look('entry-pin');
});

test('adding a siren, and a carbon monoxide alarm', async ({ app, addDevice }) => {
    const siren = await addDevice({ kind: 'siren', ownerPhone: undefined });
    await app.tap('Add your first device');
    await app.look('sensor-kinds', app.button('Siren'));
    await app.tap('Siren');
    const network = { 'Network name': 'Okafor Home', 'Wi-Fi password': 'jollof rice 24' };
    for (const [label, text] of Object.entries({ 'Pairing code': siren.pairingCode, ...network, Name: 'Yard siren' })) {
        await app.type(label, text);
    }
    await app.tap('Save');
    await app.choosePin();
    await app.sees('Safety PIN saved');
    await app.open('/');
    await app.tap(/^Yard siren/);

    const alarm = await addDevice({ kind: 'coDetector', name: 'Generator fumes', place: 'Bedroom' });
    await alarm.change({ alarm: true });
    await app.sees('Get everyone into fresh air.');
    await app.look('sensor-fumes-alarm');
    await app.tap('Dismiss alert');
    await app.sees('Sounding');
    await app.look('sensor-siren');
});
