/** What the owner can read. Everything else is the server's alone: see `services/privatePaths.js`. */
export const userPath = (uid, ...rest) => ['users', uid, ...rest].join('/');

export const devicePath = ({ ownerId, id }, ...rest) => userPath(ownerId, 'devices', id, ...rest);

/** `part` is "live" or "limits". With none, this is the collection that holds both. */
export const vehiclePath = (device, ...part) => devicePath(device, 'vehicle', ...part);

export const stolenLinkPath = (device, ...holderId) => devicePath(device, 'stolenLinks', ...holderId);
