/**
 * What every page behind a private link has in common. Such a page is one small answer that works without scripts,
 * because its reader may have an old phone on 2G. `places.js` draws positions for it.
 */
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { markup } from './markup.js';
import { STYLE } from './style.js';
import { formatLagos, SECOND_MS } from '../../shared/time.js';
import { settings } from '../settings.js';

const REFRESH_SEC = 10;
const ANSWER_LIMIT_MS = 20 * SECOND_MS;
// Messaging apps often take the full stop or bracket after a link for part of it.
const TOKEN_IN_PATH = /^\/([\w-]{32})(?![\w-])/;

const compress = promisify(gzip);

/**
 * A browser's own refresh replaces the page with an error when the signal drops. This fetches the page instead, and
 * swaps in the parts that changed. After a failure it keeps the page, says so, and goes on counting each age. It is
 * written in ES5, for Android 4's browser.
 */
const REFRESH_SCRIPT = markup`(function () {
    var heardAt = Date.now();
    var mainOf = function (page) { return page && page.querySelector('main[data-live]'); };
    function show(next) {
        var main = mainOf(document), parts = [].slice.call(next.children);
        if (parts.length !== main.children.length) return document.body.replaceChild(next, main);
        main.setAttribute('data-live', next.getAttribute('data-live'));
        parts.forEach(function (part, index) {
            if (!part.isEqualNode(main.children[index])) main.replaceChild(part, main.children[index]);
        });
    }
    function showAge(label) {
        var seconds = Math.floor((+label.getAttribute('data-age') + Date.now() - heardAt) / 1000);
        var unit = seconds < 60 ? [1, ' s'] : seconds < 3600 ? [60, ' min'] : [3600, ' h'];
        label.textContent = Math.floor(seconds / unit[0]) + unit[1] + ' ago';
    }
    function refresh() {
        var request = new XMLHttpRequest();
        request.open('GET', location.href);
        request.responseType = 'document';
        request.timeout = ${ANSWER_LIMIT_MS};
        request.onloadend = function () {
            var next = mainOf(request.response);
            document.body.className = next ? '' : 'offline';
            if (next) { heardAt = Date.now(); show(next); }
            else [].forEach.call(document.querySelectorAll('[data-age]'), showAge);
            wait();
        };
        request.send();
    }
    function wait() {
        if (mainOf(document).getAttribute('data-live')) setTimeout(refresh, ${REFRESH_SEC * SECOND_MS});
    }
    wait();
})()`;

const SCRIPT_HASH = createHash('sha256').update(String(REFRESH_SCRIPT)).digest('base64');

const NO_SIGNAL = markup`<p class="no-signal" role="alert"><b>This page cannot update.</b> Check your signal. It shows
    what last reached you, and keeps trying.</p>`;

/** Chat apps show the `preview` to everyone in a group, and keep it, so it must name nobody and no place. */
export const frame = (body, { refreshing, preview }) => markup`<!doctype html>
    <html lang="en"><head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex,nofollow">
    <meta name="referrer" content="no-referrer">
    <meta name="format-detection" content="telephone=no">
    <meta name="description" content="${preview.description}">
    <meta property="og:title" content="${preview.title}">
    <meta property="og:description" content="${preview.description}">
    <title>${preview.title}</title>
    <link rel="icon" href="data:,">
    <style>${STYLE}</style>
    ${refreshing && markup`<noscript><meta http-equiv="refresh" content="${REFRESH_SEC}"></noscript>`}
    </head><body>${refreshing && NO_SIGNAL}
    <main data-live="${refreshing}">${body}</main>
    ${refreshing && markup`<script>${REFRESH_SCRIPT}</script>`}</body></html>`;

/** The coloured card at the top. It says when it was drawn, since Opera Mini can leave a page unrefreshed. */
export const headlineCard = ({ tone, state, headline, detail }, now) => markup`<div class="top ${tone}">
    <p class="state">${state}</p><h1>${headline}</h1><p>${detail}</p>
    <p class="shown">As of ${formatLagos(now, 'HH:mm:ss')}, Lagos time</p>
</div>`;

export const footnotes = ({ refreshing, expiresAt }) => markup`
    ${refreshing && markup`<a class="link" href="">Refresh now</a>`}
    <p class="foot">${refreshing && `This page refreshes every ${REFRESH_SEC} seconds.`}
        ${expiresAt && `This link works until ${formatLagos(expiresAt, 'd MMM, HH:mm')}.`}</p>
    <p class="foot"><b>Maigadi</b> · Share this link only with people who can help.</p>`;

export const tokenIn = (request) => TOKEN_IN_PATH.exec(request.path)?.[1] ?? null;

/** The `options` that `places.js` takes. */
export function drawingOptions(request) {
    const { MAIGADI_TILE_URL: url, MAIGADI_TILE_CREDIT: credit } = settings();
    return {
        tiles: url ? { url, credit } : null,
        wholeTrail: request.query.view === 'trail',
        onApple: /iPhone|iPad|Macintosh/.test(request.get('User-Agent')),
    };
}

const privateHeaders = (tileUrl) => ({
    'Content-Type': 'text/html; charset=utf-8',
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex, nofollow, noarchive, nosnippet',
    'X-Content-Type-Options': 'nosniff',
    'Content-Security-Policy': [
        `default-src 'none'; script-src 'sha256-${SCRIPT_HASH}'; connect-src 'self'; form-action 'self';`,
        "style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'; img-src data:",
        ...(tileUrl ? [new URL(tileUrl).origin] : []),
    ].join(' '),
});

export async function sendPage(request, response, page, status = 200) {
    response.status(status).set(privateHeaders(settings().MAIGADI_TILE_URL));
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').end(await compress(String(page)));
    else response.end(String(page));
}
