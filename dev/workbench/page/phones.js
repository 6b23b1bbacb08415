import { byId, element } from './dom.js';

const ALLOWED = 'geolocation *; camera *; microphone *; autoplay *; fullscreen *; clipboard-write *; web-share *';

const SECOND_PHONE = { id: 'secondApp', title: 'Emeka’s phone', name: 'Emeka', phoneWorld: { place: 'still' } };

// A screen of 760 and its rim.
const HANDSET_HEIGHT_PX = 772;
const SMALLEST_SCALE = 0.75;

/** In a short window the phone is drawn smaller and not cut short, so that what a story points at is in view. */
function drawHandset(frame) {
    const handset = element('div', { className: 'handset' }, frame);
    new ResizeObserver(([{ contentRect }]) => {
        const scale = Math.max(SMALLEST_SCALE, Math.min(1, contentRect.height / HANDSET_HEIGHT_PX));
        handset.parentNode.style.setProperty('--scale', scale);
    }).observe(handset);
    return handset;
}

/** The app in a frame, with the button that signs one of the demo's people in. `id` is also the frame's name. */
function createPhone({ id, url, title, name, safetyPin, phoneWorld }) {
    const frame = element('iframe', { id, name: id, title, src: url, allow: ALLOWED });
    const button = element('button', { className: 'main', disabled: true }, `Sign in as ${name}`);
    const problem = element('output');
    const caption = element('div', { className: 'bar' }, element('h2', {}, `${name}’s phone`), button);
    let [person, port, shownUid, signingIn] = [null, null, null, null];

    const isSignedIn = () => Boolean(person) && shownUid === person.uid;

    function draw() {
        Object.assign(button, { hidden: isSignedIn(), disabled: !person || Boolean(signingIn) });
        button.textContent = signingIn ? 'Signing in…' : `Sign in as ${name}`;
    }

    function hear({ data, target }) {
        const hasJustLoaded = port !== target;
        port = target;
        if ('uid' in data) shownUid = data.uid;
        if (data.problem) problem.value = data.problem;
        if (isSignedIn() || data.problem) {
            signingIn?.settle(isSignedIn());
            signingIn = null;
        } else if (signingIn && hasJustLoaded) port.postMessage({ ...person, safetyPin });
        draw();
    }

    /** Gives whether the person is signed in at the end. If not, the reason is shown above the phone. */
    async function signIn() {
        if (isSignedIn()) return true;
        if (!signingIn) {
            signingIn = {};
            signingIn.done = new Promise((resolve) => (signingIn.settle = resolve));
            problem.value = '';
            port?.postMessage({ ...person, safetyPin });
            draw();
        }
        return signingIn.done;
    }

    button.onclick = signIn;
    frame.addEventListener('load', () => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = hear;
        frame.contentWindow.postMessage({ port: port2, phoneWorld }, url, [port2]);
    });

    return {
        node: element('section', {}, caption, problem, drawHandset(frame)),
        signIn,
        tell: (message) => frame.contentWindow.postMessage(message, url),
        openByTap: (data) => (frame.src = `${url}/?tapped=${encodeURIComponent(JSON.stringify(data))}`),
        giveTo(holder) {
            person = holder;
            draw();
        },
    };
}

/** Amina's phone, and on request her husband's. `giveTo(people)` says who they are, once the demo has been seeded. */
export function offerPhones({ appUrl, secondAppUrl, safetyPin }) {
    const first = createPhone({ id: 'app', url: appUrl, title: 'The Maigadi app', name: 'Amina', safetyPin });
    const toggle = byId('second-phone');
    let [second, spouse] = [null, null];
    byId('phones').append(first.node);

    toggle.onclick = () => {
        second?.node.remove();
        second = second ? null : createPhone({ ...SECOND_PHONE, url: secondAppUrl, safetyPin });
        toggle.textContent = `${second ? 'Hide' : 'Add'} Emeka’s phone`;
        if (!second) return;
        byId('phones').append(second.node);
        second.giveTo(spouse);
        second.signIn();
    };

    return {
        first,
        /** The phone that a push to this number lands on. It is null for Emeka's while his phone is hidden. */
        withNumber: (number) => (number === spouse?.phone ? second : first),
        giveTo(people) {
            spouse = people?.[1];
            toggle.disabled = !spouse;
            first.giveTo(people?.[0]);
            second?.giveTo(spouse);
        },
    };
}
