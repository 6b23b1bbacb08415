import { vaultPath } from '../../services/privatePaths.js';
import { Refusal } from '../../services/refusal.js';
import { userPath } from '../../shared/paths.js';

export function refuseWithoutContacts(vault, what) {
    if (!vault.contacts?.length) throw new Refusal('noContacts', `${what} needs a trusted contact. Add one first.`);
}

/** Fixes who the session is about and who hears of it, so that no later edit changes its page or its texts. */
export async function withPeople(tx, session) {
    const [vault, profile] = await Promise.all([tx.get(vaultPath(session.userId)), tx.get(userPath(session.userId))]);
    const contacts = (vault.contacts ?? []).map(({ id, name, phone }) => ({ id, name, phone, state: 'sending' }));
    return { ...session, name: profile.displayName, phone: vault.phone, contacts };
}
