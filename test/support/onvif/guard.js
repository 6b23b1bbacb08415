import { createHash, randomUUID } from 'node:crypto';

const WSS = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss-';
const CLOCK_TOLERANCE_MS = 5000;

const hash = (algorithm, ...parts) => parts.reduce((sum, part) => sum.update(part), createHash(algorithm));

/** How the mock camera checks a `login`. No nonce is accepted twice. */
export function createGuard({ username, password }) {
    const spent = new Set();
    const issued = new Set();

    return {
        acceptsToken(element, cameraTime) {
            const [user, proof, nonce] = ['Username', 'Password', 'Nonce'].map((name) =>
                element(`${WSS}wssecurity-secext-1.0.xsd`, name),
            );
            const created = element(`${WSS}wssecurity-utility-1.0.xsd`, 'Created')?.text;
            if (!created || user?.text !== username || spent.has(nonce.text)) return false;
            spent.add(nonce.text);
            return (
                proof.attributes.Type.value === `${WSS}username-token-profile-1.0#PasswordDigest` &&
                proof.text === hash('sha1', Buffer.from(nonce.text, 'base64'), created, password).digest('base64') &&
                Math.abs(Date.parse(created) - cameraTime) < CLOCK_TOLERANCE_MS
            );
        },

        /** `scheme` is "MD5" or "SHA-256". A request that fails is answered with a challenge. */
        passesHttp(scheme, request, response) {
            const header = request.get('Authorization') ?? '';
            const field = (name) => new RegExp(`[ ,]${name}="?([^",]*)`).exec(header)?.[1];
            const sum = (...parts) => hash(scheme.replace('-', ''), parts.join(':')).digest('hex');
            const expected = () => {
                const [secret, target] = [
                    sum(username, 'Gate, front', password),
                    sum(request.method, request.originalUrl),
                ];
                return sum(secret, field('nonce'), field('nc'), field('cnonce'), 'auth', target);
            };
            if (issued.delete(field('nonce')) && field('response') === expected()) return true;

            const nonce = randomUUID();
            issued.add(nonce);
            const digest = `Digest realm="Gate, front", qop="auth", nonce="${nonce}", algorithm=${scheme}`;
            response.set('WWW-Authenticate', digest).sendStatus(401);
            return false;
        },
    };
}
