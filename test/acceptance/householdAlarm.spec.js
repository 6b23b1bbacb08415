import { AppDriver } from '../support/AppDriver.js';
import { changeField } from '../support/emulatorData.js';
import { expect, test, workbench } from '../support/fixtures.js';
import { newNumber } from '../support/numbers.js';
import { credentialsOf } from '../support/phoneCredentials.js';
import { ringing } from '../support/phoneNotifications.js';

test('an alarm rings the whole home, and each person sees who is going', async ({ app, browser, phone, addDevice }) => {
    const owner = await credentialsOf(app);
    const homeId = owner.uid;
    await owner.call('account.setSafetyPin', { pin: '2580' });
    await owner.call('homes.save', { homeId, name: 'Lekki', address: '4 Admiralty Way, Lekki Phase 1' });
    const gateman = { id: 'the-gateman', name: 'Musa', phone: newNumber(), language: 'ha', textAtOnce: true };
    await owner.call('homes.saveNeighbour', { homeId, ...gateman });
    const member = { ownerPhone: phone, phone: newNumber(), role: 'family', name: 'Fúnmiláyọ̀' };
    const { uid } = await workbench.post('members', member);
    await changeField(`users/${uid}`, 'language', { language: { stringValue: 'yo' } });

    const wife = new AppDriver(await browser.newPage());
    await wife.signIn(member.phone, '2580');
    const gas = await addDevice({ kind: 'gasDetector', name: 'Cooker', place: 'Kitchen' });
    await gas.change({ alarm: true });
    for (const each of [app, wife]) await each.sees('Cooker at Lekki');
    await app.tap('I am going there');
    for (const words of ['Kó gbogbo ènìyàn jáde.', 'On the way since', 'Texted at']) await wife.sees(words);
    expect([await ringing(app), await ringing(wife)]).toEqual([[], ['Gas alarm · Lekki']]);
    await wife.look('alarm-household');

    await app.page.setViewportSize({ width: 320, height: 568 });
    await app.text('Cooker at Lekki').scrollIntoViewIfNeeded();
    await expect(app.text('Get everyone out.')).toBeInViewport({ ratio: 1 });

    await owner.call('homes.removeMember', { homeId, memberId: uid });
    await wife.seesNo('Cooker');
    await wife.page.close();
});
