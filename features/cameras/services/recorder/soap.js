import { base64, digestAuth, utf8, wrongLogin } from './httpAuth.js';
import { Problem } from '../../../../utils/problemWords.js';
import { escapeXml, find, parseXml } from '../../utils/xml.js';
import { request } from '../request.js';

const ENVELOPE = 'http://www.w3.org/2003/05/soap-envelope';
const WSS = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss-';
const NONCE_BYTES = 16;
const REFUSED = /not ?authorized|FailedAuthentication|InvalidSecurity/i;

export const passwordDigest = async ({ nonce, created, password }, crypto) =>
    base64(await crypto.digest('SHA-1', Uint8Array.from([...nonce, ...utf8(created + password)])));

async function securityHeader({ username, password }, cameraTime, crypto) {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const created = new Date(cameraTime).toISOString();
    const proof = await passwordDigest({ nonce, created, password }, crypto);
    return [
        `<s:Header><Security s:mustUnderstand="1" xmlns="${WSS}wssecurity-secext-1.0.xsd"><UsernameToken>`,
        `<Username>${escapeXml(username)}</Username>`,
        `<Password Type="${WSS}username-token-profile-1.0#PasswordDigest">${proof}</Password>`,
        `<Nonce EncodingType="${WSS}soap-message-security-1.0#Base64Binary">${base64(nonce)}</Nonce>`,
        `<Created xmlns="${WSS}wssecurity-utility-1.0.xsd">${created}</Created>`,
        '</UsernameToken></Security></s:Header>',
    ].join('');
}

/** Calls one operation and gives its response element. It signs with `login`, and by HTTP Digest too if asked. */
export async function callSoap({ url, namespace, operation, content = '', login, aheadMs = 0 }, crypto) {
    async function post(headers) {
        const header = login ? await securityHeader(login, Date.now() + aheadMs, crypto) : '';
        const body = `<s:Body><${operation} xmlns="${namespace}">${content}</${operation}></s:Body>`;
        const type = `application/soap+xml;charset=utf-8;action="${namespace}/${operation}"`;
        return request(url, {
            method: 'POST',
            headers: { 'Content-Type': type, ...headers },
            body: `<s:Envelope xmlns:s="${ENVELOPE}">${header}${body}</s:Envelope>`,
        });
    }

    let answer = await post();
    if (answer.status === 401 && login) {
        const challenge = answer.headers.get('www-authenticate');
        const Authorization = await digestAuth(challenge, { method: 'POST', url, login }, crypto);
        if (Authorization) answer = await post({ Authorization });
    }

    const reply = parseXml(answer.text);
    const response = find(reply, `${operation}Response`);
    if (response) return response;
    if (answer.status === 401 || REFUSED.test(answer.text)) throw wrongLogin('camera');
    if (find(reply, 'Fault')) throw new Problem('cameraRefused', { message: 'The camera refused to do that.' });
    throw new Problem('badAnswer', {
        message: 'That address does not speak ONVIF. Turn ONVIF on, and check its port.',
    });
}
