import { z } from 'zod';

import { adoptDevices, adoptedHome } from './format1.js';
import { withdrawInvitations } from './invitations.js';
import { dismissMembers } from './members.js';
import { deleteHome, devicesIn, getHousehold, saveHome } from '../../records/homes.js';
import { Refusal } from '../../services/refusal.js';
import { newId } from '../../services/secrets.js';
import { idSchema } from '../../shared/fields.js';
import { homeSchema, MAX_HOMES, MAX_NEIGHBOURS, neighbourSchema, newHome } from '../../shared/homes.js';
import { userPath } from '../../shared/paths.js';
import { reviewSoon } from '../incidents/lifecycle.js';

const add = {
    schema: homeSchema,
    async run(tx, details, { uid }) {
        if (Object.keys((await getHousehold(tx, uid)).homes).length >= MAX_HOMES) {
            throw new Refusal('tooManyHomes', `An account holds at most ${MAX_HOMES} homes. Delete one first.`);
        }
        return { homeId: (await saveHome(tx, { ...newHome(uid, newId()), ...details, createdAt: tx.now })).id };
    },
};

const save = {
    schema: homeSchema.extend({ homeId: idSchema }),
    async run(tx, { homeId: _id, ...details }, { home }) {
        await saveHome(tx, { ...home, ...details });
    },
};

const remove = {
    schema: z.object({ homeId: idSchema }),
    async run(tx, _input, { uid, home }) {
        if (home.id === uid) throw new Refusal('firstHome', 'Your first home cannot be deleted. You can rename it.');
        // Read first, so that a device which is added after the list is read makes the commit fail.
        await tx.get(userPath(uid));
        if ((await devicesIn(tx, home)).length > 0) {
            throw new Refusal('homeNotEmpty', 'Move or remove this home’s devices first.');
        }
        await withdrawInvitations(tx, home);
        await dismissMembers(tx, home);
        deleteHome(tx, home);
    },
};

function refuseClash(home, { id, phone }, ownPhone) {
    const refuse = (reason, message) => new Refusal(reason, message, { status: 'already-exists', field: 'phone' });
    if (phone === ownPhone || home.people.some((person) => person.phone === phone)) {
        throw refuse('alreadyMember', 'That number already gets this home’s alarms, in the app and by text.');
    }
    const others = home.neighbours.filter((other) => other.id !== id);
    const twin = others.find((other) => other.phone === phone);
    if (twin) throw refuse('duplicateNeighbour', `That number is already on the list, as ${twin.name}.`);
    if (others.length >= MAX_NEIGHBOURS) {
        throw new Refusal('tooManyNeighbours', `A home texts at most ${MAX_NEIGHBOURS} people. Remove one first.`);
    }
}

const saveNeighbour = {
    schema: neighbourSchema.extend({ homeId: idSchema }),
    async run(tx, { homeId: _id, ...neighbour }, caller) {
        const home = await adoptedHome(tx, caller);
        refuseClash(home, neighbour, caller.vault.phone);
        const index = home.neighbours.findIndex(({ id }) => id === neighbour.id);
        const neighbours = index < 0 ? [...home.neighbours, neighbour] : home.neighbours.with(index, neighbour);
        await saveHome(tx, { ...home, neighbours });
        reviewSoon(tx, home.ownerId);
    },
};

const removeNeighbour = {
    schema: z.object({ homeId: idSchema, id: idSchema }),
    async run(tx, { id }, caller) {
        const home = await adoptedHome(tx, caller);
        await saveHome(tx, { ...home, neighbours: home.neighbours.filter((neighbour) => neighbour.id !== id) });
        reviewSoon(tx, home.ownerId);
    },
};

/** Brings an account's homes up to date: with its devices from format 1, and with the owner's present name. */
const adopt = {
    schema: z.object({}),
    repeatable: true,
    async run(tx, _input, { uid }) {
        await adoptDevices(tx, uid);
        for (const home of Object.values((await getHousehold(tx, uid)).homes)) await saveHome(tx, home);
    },
};

export const homeActions = {
    'homes.add': add,
    'homes.adopt': adopt,
    'homes.remove': remove,
    'homes.removeNeighbour': removeNeighbour,
    'homes.save': save,
    'homes.saveNeighbour': saveNeighbour,
};
