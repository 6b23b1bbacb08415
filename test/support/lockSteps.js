import { expect, workbench } from './fixtures.js';

export const LOCK = 'Ilẹ̀kùn ẹ̀yìnkùlé Adébáyọ̀';
export const GUEST = 'Olúwafúnmiláyọ̀ Adéṣínà-Ògúnlẹ́yẹ';

export const startsWith = (name) => new RegExp(`^${name}`);
export const opens = async (lock, keypad) => (await lock.change({ keypad })).opened;
export const pushTitles = async (phone) => (await workbench.pushTo(phone)).map(({ title }) => title);

export async function openLock({ app, addDevice }, options) {
    const lock = await addDevice({
        kind: 'lock',
        name: LOCK,
        place: 'Àgbàlá ilé Olúwadámilọ́lá',
        pinLength: 6,
        ...options,
    });
    await app.tap(startsWith(LOCK));
    return lock;
}

export async function startPin(app, name, pin) {
    await app.tap('New guest PIN');
    await app.type('Guest name', name);
    await app.type('PIN', pin);
}

export async function savePin(app, name, pin) {
    await startPin(app, name, pin);
    await app.tap('Save');
}

export async function addActivePin(app, name, pin) {
    await savePin(app, name, pin);
    await expect(app.button('Share')).toBeVisible();
    await app.tap('Done');
}

export async function revoke(app, guest) {
    await app.tap(startsWith(guest));
    await app.tap('Revoke');
    await app.sees('You cannot bring it back.');
    await app.look('guest-pin-revoke');
    await app.tap('Revoke');
    await app.sees(/^Revoked/);
}
