/** An account's hashes, tokens and working state. No client can read under it. */
export const vaultPath = (uid, ...rest) => ['vaults', uid, ...rest].join('/');

export const deviceVaultPath = ({ ownerId, id }, ...rest) => vaultPath(ownerId, 'devices', id, ...rest);
