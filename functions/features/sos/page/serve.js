import { recordAnswer } from './answers.js';
import { pageModel } from './model.js';
import { answerFailedPage, drillPage, missingPage, sosPage, whoAreYouPage } from './view.js';
import { drawingOptions, sendPage, tokenIn } from '../../../services/linkPage/frame.js';
import { Refusal } from '../../../services/refusal.js';
import { transact } from '../../../services/transact.js';
import { ANSWER_DEEDS } from '../../../shared/contacts.js';
import { unpackTrail } from '../../../shared/sos.js';
import { findLink, linkPath } from '../../contacts/links.js';
import { serveStolenPage } from '../../vehicles/stolen/page.js';
import { beaconOf } from '../beacons.js';
import { sessionPath, trailPath } from '../session/records.js';

const idsOf = (link) => ({ userId: link.ownerId, id: link.sessionId });

/** An SOS's own link points to its session. Any other holds what it shows, apart from where its vehicles are now. */
async function readShown(store, link) {
    const ofSession = link.kind === 'sos' ? [sessionPath(idsOf(link)), trailPath(idsOf(link))] : [];
    const paths = [...link.vehicles.flatMap(({ path }) => [path, `${path}/vehicle/live`]), ...ofSession];
    const found = paths.length > 0 ? (await store.read(paths)).map(({ data }) => data) : [];

    const beacons = link.vehicles.flatMap(({ last }, index) => {
        const [device, live] = found.slice(2 * index);
        return device ? beaconOf(device, live) : (last ?? []);
    });
    const [session, trail] = link.kind === 'sos' ? found.slice(-2) : [link.session, link.trail];
    return link.kind === 'sos' && !session ? null : { link, session, trail: unpackTrail(trail?.points), beacons };
}

/** Only a POST answers, because chat apps open links on their own to make previews. */
function answerIn({ method, body }) {
    const deed = method === 'POST' && ANSWER_DEEDS.find((each) => [body?.did, body?.undo].includes(each));
    return deed ? { deed, withdrawn: body.undo === deed } : null;
}

async function takeAnswer(server, request, response, { link, model, answer }) {
    if (!model.reader) return sendPage(request, response, whoAreYouPage(model, answer));
    const path = link.kind === 'sos' ? sessionPath(idsOf(link)) : linkPath(tokenIn(request));
    try {
        await transact(server, (tx) => recordAnswer(tx, path, model.reader, answer));
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return sendPage(request, response, answerFailedPage(error.message), 429);
    }
    // The address now names the reader, so that their next answer takes one tap, and a refresh posts nothing again.
    response.status(303).set('Location', `?as=${model.reader.who}`).end();
}

/** Serves the page behind any private link. A stolen vehicle's link has the same kind of address, and is passed on. */
export async function serveLinkPage(server, request, response) {
    const shareToken = tokenIn(request);
    const link = shareToken && (await findLink(server, shareToken));
    if (link?.kind === 'stolen') return serveStolenPage(server, request, response, link);
    const shown = link && (await readShown(server.store, link));
    if (!shown) return sendPage(request, response, missingPage(), 404);

    const model = pageModel(shown, server.clock.now(), request.query.as);
    const answer = !model.over && answerIn(request);
    if (answer) return takeAnswer(server, request, response, { link, model, answer });
    const draw = link.kind === 'drill' ? drillPage : sosPage;
    return sendPage(request, response, draw(model, drawingOptions(request)));
}
