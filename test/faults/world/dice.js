import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

const BLOCK_BYTES = 4096;

/** Every random choice of one seed. The process's own sources draw from it too, so that ids and back-offs replay. */
export function loadDice(seed) {
    const key = crypto.createHash('sha256').update(String(seed)).digest();
    const stream = crypto.createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
    const bytes = (count) => stream.update(Buffer.alloc(count));
    let block;
    let used = 0;

    function fraction() {
        if (used === 0) block = bytes(BLOCK_BYTES);
        const value = block.readUInt32LE(used) / 2 ** 32;
        used = (used + 4) % BLOCK_BYTES;
        return value;
    }

    const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));

    Math.random = fraction;
    Object.assign(crypto, {
        randomBytes: bytes,
        randomInt: (limit) => between(0, limit - 1),
        randomUUID: () => bytes(16).toString('hex'),
    });
    syncBuiltinESMExports();

    return {
        between,
        chance: (odds) => fraction() < odds,
        pick: (choices) => choices[between(0, choices.length - 1)],
        id: crypto.randomUUID,
    };
}
