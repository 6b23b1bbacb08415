import { markup } from './markup.js';
import { mapAppUrl, placeCards } from './places.js';
import { STYLE } from './style.js';
import { REPORT_EVERY_MS } from '../../../shared/sos.js';
import { SECOND_MS } from '../../../shared/time.js';

const REFRESH_SEC = REPORT_EVERY_MS / SECOND_MS;
// Chat apps show this to everyone in a group, and keep it, so it names nobody and no place.
const PREVIEW = { title: 'Maigadi SOS', description: 'A private link for a trusted contact. Open it now.' };
const DRILL_PREVIEW = { title: 'Maigadi TEST', description: 'A test for a trusted contact. It is no emergency.' };

const CALL_112 = markup`<a class="button alarm" href="tel:112">Call 112</a>`;

const frame = (body, { refreshing, preview = PREVIEW }) => markup`<!doctype html>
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
    ${refreshing && markup`<meta http-equiv="refresh" content="${REFRESH_SEC}">`}
    <title>${preview.title}</title>
    <link rel="icon" href="data:,">
    <style>${STYLE}</style>
    </head><body><main>${body}</main></body></html>`;

const DO_NOT_CALL = markup`<p class="warning"><b>Do not call or text them.</b> Whoever is with them must not learn
    that you know. Call 112, and show this page to the police.</p>`;

/** With a vehicle there are several places, and each card opens its own. */
function firstActions({ fix, vehicles }, options) {
    if (!fix || vehicles.length > 0) return CALL_112;
    return markup`<div class="pair">${CALL_112}
        <a class="button main" href="${mapAppUrl(fix, options)}">Open in maps</a></div>`;
}

const callThem = ({ phone, number }) => markup`
    <p class="warning"><b>Think before you call them.</b> A ringing phone may give away someone who is hiding.</p>
    <a class="button" href="tel:${phone}">Call them on ${number}</a>`;

/** Says when it was drawn, since Opera Mini or a lost connection can leave a page unrefreshed. */
const top = (model) => markup`<div class="top ${model.tone}">
    <p class="state">${model.state}</p><h1>${model.headline}</h1><p>${model.detail}</p>
    <p class="shown">As of ${model.shownAt}, Lagos time</p>
</div>`;

export function sosPage(model, options) {
    const body = markup`
        ${top(model)}
        ${model.mustNotCall && DO_NOT_CALL}
        ${firstActions(model, options)}
        ${model.note && markup`<div class="card words"><h2>Their note</h2><p>${model.note}</p></div>`}
        ${placeCards(model, options)}
        ${!model.mustNotCall && callThem(model)}
        ${!model.over && markup`<a class="link" href="">Refresh now</a>`}
        <p class="foot">
            ${!model.over && `This page refreshes every ${REFRESH_SEC} seconds.`}
            ${model.expires && `This link works until ${model.expires}.`}
            From abroad, ask someone in Nigeria to call 112.</p>
        <p class="foot"><b>Maigadi</b> · Share this link only with people who can help.</p>`;
    return frame(body, { refreshing: !model.over });
}

export function drillPage(model) {
    const body = markup`
        ${top(model)}
        <a class="button main" href="sms:${model.phone}">Tell them that it arrived</a>
        <div class="card words">
            <h2>If a real one comes</h2>
            <ol>
                <li>Open its link at once. It shows where they are on a map.</li>
                <li>Call 112 and give the place.</li>
                <li>Think before you call them. If the text says “under threat”, do not call them at all.</li>
            </ol>
        </div>
        <p class="foot">If you do not know ${model.number}, tell them that they have the wrong number.
            This link works until ${model.expires}.</p>
        <p class="foot"><b>Maigadi</b> · A test shares no location.</p>`;
    return frame(body, { refreshing: false, preview: DRILL_PREVIEW });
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
