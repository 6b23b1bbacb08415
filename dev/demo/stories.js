/**
 * The workbench's stories. A step does its `act(stage)` and says what to `watch`. It ends when `until(stage)` holds, or
 * after `lastsSec` if it has that. Its `cue` is a message for Amina's phone. However far a story got, and whatever the
 * person did meanwhile, `tidy(stage)` leaves the household calm again.
 */
import { getRandomValues } from 'node:crypto';

import { DEMO } from './account.js';
import { FINGERS } from './moveIn.js';
import { CUT_LIMIT_KMH } from '../../functions/shared/engine.js';
import { generatePin, pinLengthOf } from '../../functions/shared/locks.js';
import { areaOf } from '../../functions/shared/outages.js';
import { HOUR_MS } from '../../functions/shared/time.js';

const pin = DEMO.safetyPin;

const isOpen = (incident) => Boolean(incident) && incident.status !== 'ended';
const hasBegun = (kind) => async (stage) => isOpen(await stage.incident(kind));
const hasEnded = (kind) => async (stage) => !isOpen(await stage.incident(kind));

const gasLeak = {
    title: 'A gas leak',
    steps: [
        {
            watch: 'Gas is leaking in the kitchen. The phone turns red and says what to do first, and Emeka is rung too.',
            async act({ gasDetector, siren }) {
                await gasDetector.change({ alarm: true });
                await siren.reportNow();
            },
            lastsSec: 15,
        },
        {
            watch: 'Emeka has tapped “I am going there”. Under “Who can help”, Amina sees that he is on his way.',
            act: async ({ emeka, incident }) =>
                emeka('incidents.setGoing', { incidentId: (await incident('gas')).id, going: true }),
            lastsSec: 20,
        },
        {
            watch: 'He has closed the cylinder, and the alarm has stopped. Tap the status on Home and then “See what happened”, to read who was told and mark it as checked.',
            act: ({ gasDetector }) => gasDetector.change({ alarm: false }),
            until: hasEnded('gas'),
            lastsSec: 40,
        },
    ],
    async tidy({ amina, gasDetector, incident, siren }) {
        await gasDetector.change({ alarm: false });
        await siren.reportNow();
        const leak = await incident('gas');
        if (isOpen(leak)) await amina('incidents.markChecked', { incidentId: leak.id, since: leak.activeSince });
    },
};

const visitor = {
    title: 'A visitor',
    steps: [
        {
            watch: 'Uncle Bayo has rung the bell, and nobody is in. Press “Tap to open” on Amina’s Doorbell push to see the picture, then tap Live to talk.',
            async act({ camera, videoLock }) {
                await camera.change({ motion: true });
                await videoLock.change({ ring: true });
            },
            lastsSec: 40,
        },
        {
            watch: 'Maigadi never unlocks a door from afar, so Emeka is making him a PIN that works once.',
            async act(stage) {
                const { id: deviceId, model } = stage.videoLock;
                stage.guestPin = generatePin(pinLengthOf(model), getRandomValues);
                const limits = { once: true, validFrom: Date.now(), validTo: Date.now() + HOUR_MS };
                await stage.emeka('locks.createPin', { deviceId, name: 'Uncle Bayo', pin: stage.guestPin, ...limits });
            },
            until: async ({ stored, videoLock }) => (await stored(videoLock)).lock.offerCount === 0,
        },
        {
            watch: 'He has typed it and is inside. Go back to Home and open Front door. His PIN is marked as used, and the access log names him.',
            act: ({ videoLock, guestPin }) => videoLock.change({ keypad: guestPin }),
            lastsSec: 25,
        },
    ],
};

const breakIn = {
    title: 'A night break-in',
    steps: [
        {
            watch: 'The family has gone to bed, and Amina has turned Night on. Home shows the mode, and that it has armed the Corolla too.',
            act: ({ setMode }) => setMode('night'),
            lastsSec: 10,
        },
        {
            watch: 'Somebody has passed the gate camera and opened the veranda door. Maigadi gives the locks five seconds to say that it was one of the family.',
            async act({ camera, doorSensor }) {
                await camera.change({ motion: true });
                for (const open of [false, true]) await doorSensor.change({ open });
            },
            until: hasBegun('breakIn'),
        },
        {
            watch: `No PIN, card or fingerprint was used, so both phones ring and the siren sounds. To end it, tap “End this alarm for everybody” and give the PIN ${pin}.`,
            async act({ motionSensor, siren }) {
                await siren.reportNow();
                await motionSensor.change({ motion: true });
            },
            until: hasEnded('breakIn'),
            lastsSec: 60,
        },
    ],
    async tidy({ amina, doorSensor, incident, setMode, siren }) {
        await doorSensor.change({ open: false });
        await setMode('off');
        const alarm = await incident('breakIn');
        if (isOpen(alarm)) await amina('arming.endBreakIn', { incidentId: alarm.id, falseAlarm: false, pin });
        await siren.reportNow();
    },
};

const stolenCar = {
    title: 'A stolen car',
    steps: [
        {
            watch: 'Amina has parked the Corolla and armed it. Its card on Home now says so.',
            async act({ amina, tracker }) {
                await tracker.change({ drive: 'park', ignition: false });
                await amina('vehicles.arm', { deviceId: tracker.id });
            },
            lastsSec: 8,
        },
        {
            watch: 'Somebody has started it. Tap “See where it is” to follow it on the map, then “Report stolen” for a link to send to the police.',
            act: ({ driveAway }) => driveAway(),
            until: hasEnded('theft'),
            lastsSec: 70,
        },
        {
            watch: `The thief has stopped, so it is now safe to cut the engine. Tap “Go to the engine cut” and “Cut the engine”. To end the alarm, tap “I have it back” or “It’s me” and give the PIN ${pin}.`,
            async act({ tracker, waitFor }) {
                // Next may be pressed before the car is under way, and only a stop after that rings again.
                await waitFor(() => parseFloat(tracker.facts().Speed) > CUT_LIMIT_KMH);
                await tracker.reportNow();
                await tracker.change({ drive: 'park' });
            },
            until: hasEnded('theft'),
            lastsSec: 90,
        },
    ],
    async tidy({ amina, driveHome, stored, tracker, waitFor }) {
        const { arming, theft } = (await stored(tracker)).vehicle;
        if (arming || theft) await amina('vehicles.disarm', { deviceId: tracker.id, pin });
        if (tracker.engineCut) await amina('vehicles.commandEngine', { deviceId: tracker.id, action: 'restore' });
        await waitFor(() => !tracker.engineCut);
        await driveHome();
    },
};

const sessionsThatAre = (status, { list }) => list('sosSessions', ['status', '==', status]);

const sos = {
    title: 'An SOS',
    steps: [
        { watch: 'Amina is in a taxi that has left its route. She is about to press SOS.', lastsSec: 5 },
        {
            watch: 'The phone counts down five seconds, in case it was pressed by mistake.',
            cue: { widgetTapped: true },
            until: async (stage) => (await sessionsThatAre('active', stage)).length > 0,
            lastsSec: 30,
        },
        {
            watch: `Both contacts have been texted. Open a link in the SMS inbox to follow her, and answer “I’m on my way” there. Then tap “End SOS” and give the PIN ${pin}.`,
            until: async (stage) => (await sessionsThatAre('active', stage)).length === 0,
            lastsSec: 120,
        },
    ],
    async tidy(stage) {
        // A countdown that was left running is about to become an SOS.
        await stage.waitFor(async () => (await sessionsThatAre('countdown', stage)).length === 0);
        for (const { id } of await sessionsThatAre('active', stage)) await stage.amina('sos.end', { id, pin });
    },
};

async function setRouter({ devices }, internet) {
    for (const device of devices) if (areaOf(device) === 'home') await device.change({ internet });
}

const powerCut = {
    title: 'A power cut',
    steps: [
        {
            watch: 'The light has gone, and the router with it. Within about a minute, Home stops saying that all is well, as the devices miss their heartbeats.',
            act: (stage) => setRouter(stage, false),
            until: ({ wasTold }) => wasTold('outage'),
        },
        {
            watch: 'The whole house is offline, yet that is one line on Home and one entry in Activity. Meanwhile Zara has let herself in, since the lock has a battery.',
            act: ({ videoLock }) => videoLock.change({ fingerprint: FINGERS.Zara }),
            lastsSec: 20,
        },
        {
            watch: 'The light is back. Front door now reports Zara, with the time at which she really came in, and Activity will soon say how long the cut lasted.',
            act: (stage) => setRouter(stage, true),
            lastsSec: 40,
        },
    ],
    tidy: (stage) => setRouter(stage, true),
};

export const STORIES = { gasLeak, visitor, breakIn, stolenCar, sos, powerCut };
