import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ensureSafetyPin, ownerFor } from './owners.js';
import { modeSchema } from '../../functions/shared/arming.js';
import { memberRoleSchema } from '../../functions/shared/homes.js';
import { userPath } from '../../functions/shared/paths.js';
import { displayPhone, phoneSchema } from '../../functions/shared/phone.js';
import { DEMO } from '../demo/account.js';

const memberSchema = z.object({
    ownerPhone: phoneSchema(),
    phone: phoneSchema(),
    role: memberRoleSchema,
    name: z.string().optional(),
});

/** Signs in as that number, and gives it the demo's safety PIN if it has none. */
export async function personWithPin(phone) {
    const person = await ownerFor(phone);
    const profile = (await getFirestore().doc(userPath(person.uid)).get()).data();
    await ensureSafetyPin(person.uid, DEMO.safetyPin);
    return { ...person, profile };
}

/** Invites a number to the owner's first home and accepts, through the real functions. */
export async function addMember(request) {
    const { ownerPhone, phone, role, name } = memberSchema.parse(request);
    const [owner, member] = await Promise.all([personWithPin(ownerPhone), personWithPin(phone)]);
    const invitation = { phone, role, name: name || member.profile.displayName || displayPhone(phone) };
    await owner.call('homes.invite', { ...invitation, homeId: owner.uid, pin: DEMO.safetyPin });

    const invited = getFirestore().collection('invitations').where('phone', '==', phone);
    const { docs } = await invited.where('homeId', '==', owner.uid).get();
    return { uid: member.uid, ...(await member.call('homes.accept', { invitationId: docs[0].id })) };
}

/** Sets the mode of the owner's first home, through the real functions. */
export async function setMode(request) {
    const { ownerPhone, mode } = z.object({ ownerPhone: phoneSchema(), mode: modeSchema }).parse(request);
    const owner = await personWithPin(ownerPhone);
    return owner.call('arming.setMode', { homeId: owner.uid, mode, pin: DEMO.safetyPin });
}
