import { drawMap, recentPart } from './map.js';
import { markup } from './markup.js';
import { STYLE } from './style.js';
import { REPORT_EVERY_MS } from '../../../shared/sos.js';
import { SECOND_MS } from '../../../shared/time.js';

const REFRESH_SEC = REPORT_EVERY_MS / SECOND_MS;
// Chat apps show this to everyone in a group, and keep it, so it names nobody and no place.
const PREVIEW = { title: 'Maigadi SOS', description: 'A private link for a trusted contact. Open it now.' };

const CALL_112 = markup`<a class="button alarm" href="tel:112">Call 112</a>`;

const frame = (body, { refreshing }) => markup`<!doctype html>
    <html lang="en"><head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex,nofollow">
    <meta name="referrer" content="no-referrer">
    <meta name="format-detection" content="telephone=no">
    <meta name="description" content="${PREVIEW.description}">
    <meta property="og:title" content="${PREVIEW.title}">
    <meta property="og:description" content="${PREVIEW.description}">
    ${refreshing && markup`<meta http-equiv="refresh" content="${REFRESH_SEC}">`}
    <title>${PREVIEW.title}</title>
    <link rel="icon" href="data:,">
    <style>${STYLE}</style>
    </head><body><main>${body}</main></body></html>`;

function mapAppUrl({ lat, lng }, { onApple }) {
    const point = `${lat.toFixed(5)},${lng.toFixed(5)}`;
    return onApple ? `maps://?ll=${point}&q=SOS` : `geo:${point}?q=${point}`;
}

function firstActions({ fix }, options) {
    if (!fix) return CALL_112;
    return markup`<div class="pair">${CALL_112}
        <a class="button main" href="${mapAppUrl(fix, options)}">Open in maps</a></div>`;
}

function place(model, options) {
    if (model.fix) {
        const credit = options.tiles?.credit;
        return markup`<div class="map">${drawMap(model, options)}</div>
            ${credit && markup`<small class="credit">${credit}</small>`}`;
    }
    if (model.over) return markup`<div class="words"><h2>No location</h2><p>Their phone never sent one.</p></div>`;
    return markup`<div class="words"><h2>No location yet</h2>
        <p>It will show here as soon as their phone sends one. Do not wait for it to get help.</p></div>`;
}

function viewSwitch({ trail }, { wholeTrail }) {
    if (wholeTrail) return markup`<a class="link" href="?">Show the latest part</a>`;
    return (
        recentPart(trail).length < trail.length && markup`<a class="link" href="?view=trail">Show the whole trail</a>`
    );
}

const factRow = ({ label, value, note, worrying }) => markup`<tr><th scope="row">${label}</th>
    <td class="${worrying && 'worrying'}"><b>${value}</b> <small>${note}</small></td></tr>`;

/** Says at the top when it was drawn, since Opera Mini or a lost connection can leave it unrefreshed. */
export function sosPage(model, options) {
    const body = markup`
        <div class="top ${model.tone}">
            <p class="state">${model.state}</p><h1>${model.headline}</h1><p>${model.detail}</p>
            <p class="shown">As of ${model.shownAt}, Lagos time</p>
        </div>
        ${firstActions(model, options)}
        <div class="card">
            ${place(model, options)}${viewSwitch(model, options)}<table>${model.facts.map(factRow)}</table>
        </div>
        <p class="warning"><b>Think before you call them.</b> A ringing phone may give away someone who is hiding.</p>
        <a class="button" href="tel:${model.phone}">Call them on ${model.number}</a>
        ${!model.over && markup`<a class="link" href="">Refresh now</a>`}
        <p class="foot">
            ${!model.over && `This page refreshes every ${REFRESH_SEC} seconds.`}
            ${model.expires && `This link works until ${model.expires}.`}
            From abroad, ask someone in Nigeria to call 112.</p>
        <p class="foot"><b>Maigadi</b> · Share this link only with people who can help.</p>`;
    return frame(body, { refreshing: !model.over });
}

/** It keeps refreshing, because a phone with no data can text its link before the server has heard of it. */
export function missingPage() {
    const body = markup`
        <div class="top calm"><p class="state">Maigadi SOS</p><h1>Nothing to show at this link</h1></div>
        <div class="card words">
            <h2>Did the text just arrive?</h2>
            <p>Then treat it as real. Their phone may have no data, so act on the place in the text.
            This page keeps checking.</p>
        </div>
        ${CALL_112}
        <p class="foot">A link stops working 24 hours after its SOS is over. Check that you have the whole of it.</p>
        <a class="link" href="">Check again</a>`;
    return frame(body, { refreshing: true });
}
