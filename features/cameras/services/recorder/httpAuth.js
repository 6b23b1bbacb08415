import { Problem } from '../../../../utils/problemWords.js';

const STRONGEST_FIRST = ['SHA-256', 'MD5'];
const FIRST_USE = '00000001';

export const utf8 = (text) => new TextEncoder().encode(text);
export const base64 = (bytes) => btoa(String.fromCharCode(...new Uint8Array(bytes)));
const hex = (bytes) => Array.from(new Uint8Array(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const wrongLogin = (who) =>
    new Problem('wrongLogin', { message: `The ${who} refused this user name or password.`, field: `${who}Password` });

export const basicAuth = ({ username, password }) => `Basic ${base64(utf8(`${username}:${password}`))}`;

/** The Digest challenges in a WWW-Authenticate header, which may hold several. */
function digestChallenges(header) {
    const challenges = [];
    for (const [, name, quoted, bare] of header.matchAll(/([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g)) {
        const value = quoted?.replace(/\\(.)/g, '$1') ?? bare;
        if (value === undefined) challenges.push({ scheme: name.toLowerCase(), algorithm: 'MD5' });
        else if (challenges.length > 0) challenges.at(-1)[name.toLowerCase()] = value;
    }
    return challenges.filter(({ scheme, nonce }) => scheme === 'digest' && nonce);
}

/** The RFC 7616 answer to a WWW-Authenticate `header`, or undefined if it offers no Digest that we know. */
export async function digestAuth(header, { method, url, login }, crypto) {
    const offered = digestChallenges(header ?? '');
    const [challenge] = STRONGEST_FIRST.flatMap((name) =>
        offered.filter((each) => each.algorithm.toUpperCase() === name),
    );
    if (!challenge) return undefined;

    const { realm = '', nonce, opaque, algorithm } = challenge;
    const hash = async (...parts) => hex(await crypto.digest(algorithm.toUpperCase(), utf8(parts.join(':'))));
    const { pathname, search } = new URL(url);
    const uri = pathname + search;
    const cnonce = challenge.qop && hex(crypto.getRandomValues(new Uint8Array(8)));
    const response = await hash(
        await hash(login.username, realm, login.password),
        nonce,
        ...(cnonce ? [FIRST_USE, cnonce, 'auth'] : []),
        await hash(method, uri),
    );
    const quoted = Object.entries({ username: login.username, realm, nonce, uri, response, opaque, cnonce })
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}="${value.replace(/["\\]/g, '\\$&')}"`);
    return `Digest ${[...quoted, `algorithm=${algorithm}`, ...(cnonce ? ['qop=auth', `nc=${FIRST_USE}`] : [])].join(', ')}`;
}
