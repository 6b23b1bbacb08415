/**
 * Tells hardware from a chat app that is previewing a secret address, and from a person who has opened it.
 *
 * Any make of relay may call, and a real alarm must never be lost, so a caller counts as hardware unless it shows a
 * sign that hardware does not. "bot" in its name is no such sign, since SwitchBot makes relays. Nor is asking for HTML,
 * as Java does, nor a bare "Mozilla/5.0".
 */
import { Refusal } from '../../services/refusal.js';

const PREVIEWERS = new RegExp(
    [
        // Signal calls itself WhatsApp. iMessage and Google Messages add Facebook's and Twitter's names to their own.
        ...['whatsapp', 'facebookexternalhit', 'facebot', 'meta-external', 'twitterbot', 'telegrambot', 'viber'],
        ...['googlemessages', 'google-pagerenderer', 'linkpresentation', 'com\\.apple\\.webkit', 'snapchat'],
        ...['slack', 'discordbot', 'linkedinbot', 'redditbot', 'micromessenger', 'mattermost', 'synapse'],
        // Crawlers give their home page after a plus sign.
        ...['preview', 'crawler', '\\+https?:'],
    ].join('|'),
    'i',
);
const BROWSERS = /AppleWebKit\/|Gecko\/|Trident\/|Opera/;
const PHONE_LIBRARIES = /Dalvik\/|okhttp\/|CFNetwork\//;

const agentOf = ({ headers }) => headers['user-agent'] ?? '';

/** The first generation sends "Shelly/<firmware> (<model>)", and later ones "<model>/<firmware> (ShellyOS)". */
export const isShelly = (request) => /^Shelly\/|\(ShellyOS\)/.test(agentOf(request));

/** A messaging app that gives no name of its own, or else an app that really does pass on an alarm or a position. */
export const isPhoneApp = (request) => PHONE_LIBRARIES.test(agentOf(request));

export function isPreview(request) {
    if (request.method !== 'GET' || isShelly(request)) return false;
    const { range, accept = '', 'accept-language': language, 'sec-fetch-dest': shownAs = 'empty' } = request.headers;
    const isBrowser = BROWSERS.test(agentOf(request)) && (accept.includes('text/html') || Boolean(language));
    return PREVIEWERS.test(agentOf(request)) || Boolean(range) || shownAs !== 'empty' || isBrowser;
}

export function previewRefusal() {
    const message = 'This address is only for your alarm or tracker to call. Opening it has changed nothing.';
    return new Refusal('notTheDevice', message, { status: 'permission-denied' });
}
