import { Router } from 'express';
import { z } from 'zod';

import { DEMO } from './account.js';
import { seedDemo } from './seed.js';
import { createStage } from './stage.js';
import { STORIES } from './stories.js';
import { StoryRun } from './StoryRun.js';
import { openSession } from '../../functions/features/account/session.js';
import { LOOP_SEC } from '../footage/drawing.js';
import { URLS } from '../thisCopy.js';
import { server } from '../workbench/owners.js';

const stories = Object.entries(STORIES).map(([id, { title }]) => ({ id, title }));

const signInSchema = z.object({ phone: z.enum([DEMO.phone, DEMO.spouse.phone]) });
const storySchema = z.object({ id: z.enum(Object.keys(STORIES)) });
const commandSchema = z.enum(['next', 'wait', 'stop']);

let seeding = null;
let demo = null;
let run = null;

/** As the app's `saveMedia` takes it. */
function asSave({ scene, savedAs, ...save }) {
    const file = (ending) => ({ uri: `${URLS.workbench}/footage/${scene}.${ending}` });
    const clip = savedAs === 'clip' && { clip: file('mp4'), durationSec: LOOP_SEC };
    return { ...save, view: 'main', picture: file('jpg'), ...clip };
}

/** Stands in for the code by SMS. The phone is a real one of that account, and must still give the safety PIN. */
async function signIn({ phone }) {
    const { displayName } = demo.people.find((person) => person.phone === phone);
    const { token } = await openSession(server, phone, { phoneName: `${displayName.split(' ')[0]}’s phone` });
    return { token, saves: phone === DEMO.phone ? demo.savedMedia.map(asSave) : [] };
}

function describe(_request, response) {
    response.json({ people: demo?.people ?? null, stories, playing: run?.describe() ?? null });
}

async function seed(_request, _response, next) {
    demo = await (seeding ??= seedDemo());
    next();
}

function play({ body }, _response, next) {
    run = new StoryRun(storySchema.parse(body).id, createStage(demo), run);
    next();
}

function steer({ params }, _response, next) {
    run?.[commandSchema.parse(params.command)]();
    next();
}

export const demoRoutes = Router()
    .get('/', describe)
    .post('/', seed, describe)
    .use((_request, _response, next) => next(demo ? undefined : new Error('The demo household is not ready yet.')))
    .post('/sign-in', async ({ body }, response) => response.json(await signIn(signInSchema.parse(body))))
    .post('/story', play, describe)
    .post('/story/:command', steer, describe);
