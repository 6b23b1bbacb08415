import { displayPhone } from '../phone.js';
import { formatLagos } from '../time.js';

const ABOUT_PEOPLE = { level: 'news', route: '/homes', icon: 'account-group-outline' };

// This is texted too, so that somebody who no longer gets a home's alarms does not go on relying on them.
const ALARMS_STOPPED = { level: 'security', route: '/homes', icon: 'home-off-outline', channels: { sms: true } };

const ROLE_MEANS = {
    family: 'You can use the devices that are shown to family.',
    staff: 'You get its alarms, and can look at the devices that are shown to everybody.',
};

const PIN_CHANGES = { made: 'made', active: 'unfroze', frozen: 'froze', revoked: 'revoked', extended: 'extended' };

const pinsLeft = (count) =>
    count === 1 ? ' A guest PIN that they made remains.' : ` ${count} guest PINs that they made remain.`;

export const homeEvents = {
    invited: {
        ...ABOUT_PEOPLE,
        words: ({ data: { ownerName, ownerPhone, homeName, expiresAt } }) => ({
            title: `${ownerName} ${ownerPhone} invited you to share ${homeName}`.trim(),
            body: `To accept, sign in to the Maigadi app with this number by ${formatLagos(expiresAt, 'd MMM')}.`,
        }),
    },
    // It does not quote a name, because a stranger may have chosen that.
    joinAsked: {
        ...ABOUT_PEOPLE,
        words: ({ data }) => ({
            title: 'Someone asks to join your home',
            body: `${displayPhone(data.phone)} tried to add ${data.deviceName} to their app. Invite them only if you know this number.`,
        }),
    },
    invitationDeclined: {
        ...ABOUT_PEOPLE,
        words: ({ data }) => ({
            title: 'Invitation declined',
            body: `${data.name} chose not to join ${data.homeName}.`,
        }),
    },
    memberJoined: {
        ...ABOUT_PEOPLE,
        words: ({ data }) => ({
            title: 'Invitation accepted',
            body: `${data.name} joined ${data.homeName} as ${data.role}.`,
        }),
    },
    memberLeft: {
        ...ABOUT_PEOPLE,
        words: ({ data: { name, homeName, pinCount } }) => ({
            title: 'A member left',
            body: `${name} left ${homeName}.${pinCount > 0 ? pinsLeft(pinCount) : ''}`,
        }),
    },
    roleChanged: {
        ...ABOUT_PEOPLE,
        holds: (profile, { data }) => profile.memberships[data.homeId]?.role === data.role,
        words: ({ data }) => ({ title: `You are now ${data.role} at ${data.homeName}`, body: ROLE_MEANS[data.role] }),
    },
    removedFromHome: {
        ...ALARMS_STOPPED,
        holds: (profile, { data }) => !profile.memberships[data.homeId],
        words: ({ data }) => ({
            title: `You were removed from ${data.homeName}`,
            body: 'Its alarms no longer reach you, and you cannot see its devices.',
        }),
    },
    homeClosed: {
        ...ALARMS_STOPPED,
        words: ({ data }) => ({
            title: `${data.homeName} is no longer on Maigadi`,
            body: 'Its owner deleted it, so its alarms no longer reach you.',
        }),
    },
    // These two say who asked. Whether the device has confirmed it shows on the device's own screen.
    pinsChanged: {
        level: 'record',
        icon: 'dialpad',
        words: ({ by, device, data: { change, guestName, count } }) => ({
            title: `${by.name} ${PIN_CHANGES[change]} ${count > 1 ? `${count} guest PINs` : 'a guest PIN'}`,
            body: `${count > 1 ? `They are for ${guestName} and ${count - 1} more` : `It is for ${guestName}`}, on ${device.name}.`,
        }),
    },
    engineCommanded: {
        level: 'record',
        icon: 'engine-outline',
        words: ({ by, device, data }) => ({
            title: `${by.name} sent an engine command`,
            body: `${by.name} asked to ${data.action} the engine of ${device.name}.`,
        }),
    },
};
