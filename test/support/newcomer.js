import { newSosHousehold } from './sosHousehold.js';

export const give = (phone, pin) => phone.sos('sos.confirmPin', { pin });

/** "trusted", or else the reason for which the server refuses this phone. */
export const standing = (phone) =>
    phone.call('notifications.markRead', { upTo: 0 }).then(
        () => 'trusted',
        ({ reason }) => reason,
    );

/** Registers the phone for push, and adds `pushTitles()`, for what has reached it. */
export async function withPush(world, phone) {
    await phone.call('notifications.registerPush', { pushToken: phone.phoneId });
    const reachedIt = ({ tokens }) => tokens.includes(phone.phoneId);
    return { ...phone, pushTitles: () => world.push.sent.filter(reachedIt).map(({ title }) => title) };
}

/** An account with a PIN, and one more phone that has only the code. */
export async function homeAndNewcomer(world) {
    const home = await withPush(world, await newSosHousehold(world));
    return { home, newcomer: await withPush(world, await world.signIn(home.phone)) };
}
