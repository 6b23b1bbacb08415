/** How a camera proves itself to a phone, and checks what the phone sends. None of it needs the server. */
import { createHmac, timingSafeEqual } from 'node:crypto';

const HOLDERS = ['phone', 'viewer'];
const PASS = /^(phone|viewer)-\d{1,15}$/;
const TOKEN =
    /^((?<pass>(?<holder>phone|viewer)-(?<passEndsAt>\d{1,15}))\.)?(?<endsAt>\d{1,15})-(?<signature>[0-9a-f]{64})$/;

const sign = (key, text) => createHmac('sha256', key).update(text).digest('hex');

const secretOf = (key, pass) => sign(key, `pass:${pass}`);

/** `address` is "local" or "remote". A pass works only at the local one, so a leaked pass is no use from outside. */
export function proofsOf(key, { address, challenge, pass }) {
    const text = `${address}:${challenge}`;
    const hasPass = address === 'local' && PASS.test(pass);
    return { proof: sign(key, text), ...(hasPass && { passProof: sign(secretOf(key, pass), text) }) };
}

/** Gives "phone" or "viewer" for a good token, and otherwise undefined. */
export function holderOf(key, token, { address, now }) {
    const { pass, holder, passEndsAt, endsAt, signature } = TOKEN.exec(token)?.groups ?? {};
    if (!signature || Number(endsAt) <= now) return undefined;
    if (pass && (address !== 'local' || Number(passEndsAt) <= now)) return undefined;

    const [signer, holders] = pass ? [secretOf(key, pass), [holder]] : [key, HOLDERS];
    return holders.find((each) =>
        timingSafeEqual(Buffer.from(signature), Buffer.from(sign(signer, `${each}:${endsAt}`))),
    );
}
