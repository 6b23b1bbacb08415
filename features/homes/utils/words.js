import { listInWords } from '../../../functions/shared/fields.js';
import { maySee } from '../../../functions/shared/homes.js';
import { displayPhone } from '../../../functions/shared/phone.js';

const MOST_NAMED_DEVICES = 4;

export const homeRoute = (homeId) => `/home/${homeId}`;

export const ROLE_MEANINGS = {
    family: 'They get alarms, use the devices shown to family, see their history, make guest PINs and change the mode.',
    staff: 'They get alarms, and can look at the devices shown to everybody. They cannot see history or change anything.',
};

export const AUDIENCES = { owner: 'Only you', family: 'Family', everybody: 'Everybody in the home' };

/** An owner may not have given a name. */
const nameOf = ({ name, phone }) => name || displayPhone(phone);

export const nameAndNumber = ({ name, phone }) => (name ? `${name} (${displayPhone(phone)})` : displayPhone(phone));

/** Such as "You, Emeka and Musa", with the person who is reading first. */
export function peopleInWords(people, uid) {
    const others = people.filter(({ id }) => id !== uid).map(nameOf);
    return others.length === 0 ? 'Only you' : listInWords(['You', ...others]);
}

export const viewersOf = (home, device) => home.people.filter(({ role }) => maySee(role, device));

/** What somebody with `role` would see among a home's `devices`. */
export function devicesSeenAs(role, devices) {
    const names = devices.filter((device) => maySee(role, device)).map(({ name }) => name);
    if (names.length === 0) return 'No device is shown to them yet.';
    const restCount = names.length - MOST_NAMED_DEVICES;
    return `They see ${listInWords(restCount > 1 ? [...names.slice(0, MOST_NAMED_DEVICES), `${restCount} more`] : names)}.`;
}

export const textTiming = ({ textAtOnce }) => (textAtOnce ? 'Texted at once' : 'Texted after 2 minutes');
