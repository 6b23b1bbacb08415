import { vaultPath } from '../../services/privatePaths.js';
import { userPath } from '../../shared/paths.js';

/** Fixes who the session is about and who hears of it, so that no later edit changes its page or its texts. */
export async function withPeople(tx, session) {
    const [vault, profile] = await Promise.all([tx.get(vaultPath(session.userId)), tx.get(userPath(session.userId))]);
    const contacts = (vault.contacts ?? []).map(({ id, name, phone }) => ({ id, name, phone, state: 'sending' }));
    return { ...session, name: profile.displayName, phone: vault.phone, contacts };
}
