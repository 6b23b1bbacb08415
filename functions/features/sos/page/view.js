import { footnotes, frame, headlineCard } from '../../../services/linkPage/frame.js';
import { markup } from '../../../services/linkPage/markup.js';
import { placeCard } from '../../../services/linkPage/places.js';
import { ANSWER_DEEDS, answerInWords } from '../../../shared/contacts.js';
import { mapAppUrl } from '../../../shared/geo.js';
import { formatLagos, lagosMoment } from '../../../shared/time.js';

const PREVIEW = { title: 'Maigadi SOS', description: 'A private link for a trusted contact. Open it now.' };
const DRILL_PREVIEW = { title: 'Maigadi TEST', description: 'A test for a trusted contact. It is no emergency.' };

const CALL_112 = markup`<a class="button alarm" href="tel:112">Call 112</a>`;

const FROM_ABROAD = markup`<p class="warning"><b>From abroad, 112 does not reach Nigeria.</b> Ring somebody there, and
    ask them to call it. If you are in Nigeria, <a href="tel:112">dial 112 now</a>.</p>`;

const DO_NOT_CALL = markup`<p class="warning"><b>Do not call or text them.</b> Whoever is with them must not learn
    that you know. Get the police, and show them this page.</p>`;

// Whoever holds the phone can open this page too, so it has to be the same after a duress PIN.
const AFTER_THE_END = markup`<p class="warning"><b>Read your latest text from Maigadi before you do anything.</b>
    It says what to do next. This page cannot tell how they are.</p>`;

const DEED_BUTTONS = {
    going: { did: markup`I'm on my way`, undo: 'Undo: not going' },
    called112: { did: markup`I've called 112`, undo: 'Undo: not called' },
};

/** The phone leads while it is reporting. After that, a vehicle's position is more likely to be where they are. */
function placesInOrder({ phonePlace, vehicles }) {
    const places = phonePlace?.fixIsLive ? [phonePlace, ...vehicles] : [...vehicles, phonePlace];
    return places.filter(Boolean);
}

function firstActions(model, options) {
    const place = placesInOrder(model).find(({ fix }) => fix);
    const words = place === model.phonePlace ? 'Open in maps' : 'Open in maps: their vehicle';
    const openInMaps = place && markup`<a class="button main" href="${mapAppUrl(place.fix, options)}">${words}</a>`;
    if (model.over) return [AFTER_THE_END, openInMaps];
    return [model.mustNotCall && DO_NOT_CALL, openInMaps, model.mayBeAbroad ? FROM_ABROAD : CALL_112];
}

function phoneCard({ phonePlace, vehicles }, options) {
    const heading = {
        title: 'Their phone',
        note: 'This is the phone that sent the SOS.',
        mapLinkWords: 'Open the phone’s place in maps',
    };
    if (phonePlace.fix) return placeCard(phonePlace, vehicles.length > 0 ? heading : {}, options);
    const waiting = {
        title: 'No location yet',
        note: 'It will show here as soon as their phone sends one. Do not wait for it to get help.',
    };
    const never = { title: 'No location', note: 'Their phone never sent one.' };
    return placeCard(phonePlace, phonePlace.sharing ? waiting : never, options);
}

function vehicleCard(vehicle, options) {
    const note = vehicle.fix ? 'They may not be with it.' : 'Its tracker has sent no position.';
    const heading = { title: `Their vehicle: ${vehicle.name}`, note, mapLinkWords: 'Open the vehicle’s place in maps' };
    return placeCard(vehicle, heading, options);
}

function placeCards(model, options) {
    const cardOf = (place) => (place === model.phonePlace ? phoneCard(model, options) : vehicleCard(place, options));
    return markup`<div class="places">${placesInOrder(model).map(cardOf)}</div>`;
}

function answersCard({ answers, reader, now }) {
    const line = ({ name, deed, at }) =>
        markup`<p><b>${answerInWords(deed, [name])}</b> <small>${lagosMoment(at, now)}</small></p>`;
    function button(deed) {
        const field = answers.some((answer) => answer.who === reader?.who && answer.deed === deed) ? 'undo' : 'did';
        return markup`<button class="button" name="${field}" value="${deed}">${DEED_BUTTONS[deed][field]}</button>`;
    }
    return markup`<div class="card words"><h2>Who is helping</h2>
        ${answers.length > 0 ? answers.map(line) : markup`<p>Nobody has answered yet.</p>`}
        <form class="pair" method="post">${ANSWER_DEEDS.map(button)}</form></div>`;
}

const callThem = ({ phone, number }) => markup`
    <p class="warning"><b>Think before you call them.</b> A ringing phone may give away someone who is hiding.</p>
    <a class="button" href="tel:${phone}">Call them on ${number}</a>`;

export function sosPage(model, options) {
    const refreshing = !model.over;
    const body = markup`
        ${headlineCard(model, model.now)}
        ${firstActions(model, options)}
        ${model.note && markup`<div class="card words"><h2>Their note</h2><p>${model.note}</p></div>`}
        ${!model.over && answersCard(model)}
        ${placeCards(model, options)}
        ${!model.over && !model.mustNotCall && callThem(model)}
        ${footnotes({ refreshing, expiresAt: model.expiresAt })}`;
    return frame(body, { refreshing, preview: PREVIEW });
}

const BACK_TO_SOS = markup`<a class="link" href="?">Go back to the SOS</a>`;

/** A page of its own, since a browser without scripts would lose a half-made choice at its next refresh. */
export function whoAreYouPage({ helpers }, { deed, withdrawn }) {
    const choice = ({ who, name }) => markup`<form method="post" action="?as=${who}">
        <button class="button" name="${withdrawn ? 'undo' : 'did'}" value="${deed}">${name}</button></form>`;
    const body = markup`
        <div class="top calm"><p class="state">${DEED_BUTTONS[deed].did}</p><h1>Who are you?</h1>
        <p>Tap your name to send your answer.</p></div>
        ${helpers.map(choice)}${BACK_TO_SOS}`;
    return frame(body, { refreshing: false, preview: PREVIEW });
}

export function answerFailedPage(cause) {
    const body = markup`<div class="top caution"><h1>Your answer was not sent</h1><p>${cause}</p></div>${BACK_TO_SOS}`;
    return frame(body, { refreshing: false, preview: PREVIEW });
}

export function drillPage(model) {
    const body = markup`
        ${headlineCard(model, model.now)}
        <a class="button main" href="sms:${model.phone}">Tell them that it arrived</a>
        <div class="card words">
            <h2>If a real one comes</h2>
            <ol>
                <li>Open its link at once. It shows where they are.</li>
                <li>Call 112 and give the place. From abroad, ask somebody in Nigeria to call it.</li>
                <li>Think before you call them. If the text says “under threat”, do not call them at all.</li>
            </ol>
        </div>
        <p class="foot">If you do not know ${model.number}, tell them that they have the wrong number.
            This link works until ${formatLagos(model.expiresAt, 'd MMM, HH:mm')}.</p>
        <p class="foot"><b>Maigadi</b> · A test shares no location.</p>`;
    return frame(body, { refreshing: false, preview: DRILL_PREVIEW });
}

/** It keeps refreshing, because a phone with no data can text its link before the server has heard of it. */
export function missingPage() {
    const body = markup`
        <div class="top calm"><p class="state">Maigadi SOS</p><h1>Nothing to show at this link</h1></div>
        <div class="card words">
            <h2>Read your latest text first</h2>
            <p>If it is a new SOS, treat it as real, since their phone may have no data.
            <a href="tel:112">Dial 112</a> and give the place in the text. This page keeps checking.</p>
            <p>If it says that the SOS has ended, or not to call them, follow it.</p>
        </div>
        <p class="foot">From abroad, ask somebody in Nigeria to call 112.
            A link stops working 24 hours after its SOS is over. Check that you have the whole of it.</p>
        <a class="link" href="">Check again</a>`;
    return frame(body, { refreshing: true, preview: PREVIEW });
}
