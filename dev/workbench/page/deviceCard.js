import { api, byId, element, redraw } from './dom.js';

const asBase64 = (file) =>
    new Promise((resolve) => {
        const reader = Object.assign(new FileReader(), { onload: () => resolve(reader.result.split(',')[1]) });
        reader.readAsDataURL(file);
    });

const CONTROLS = {
    button: ({ label, change }, send) => element('button', { onclick: () => send(change) }, label),

    text({ label, field }, send) {
        const input = element('input', { type: 'text', ariaLabel: label, placeholder: label });
        function onsubmit(event) {
            event.preventDefault();
            send({ [field]: input.value });
            input.value = '';
        }
        return element('form', { onsubmit }, input, element('button', {}, 'Enter'));
    },

    file({ label, field, accept }, send) {
        async function onchange({ target }) {
            await send({ [field]: await asBase64(target.files[0]) });
            target.value = '';
        }
        return element(
            'label',
            { className: 'button' },
            `${label}…`,
            element('input', { type: 'file', accept, onchange }),
        );
    },

    audio: ({ label, src }) => element('label', {}, label, element('audio', { src, controls: true })),
};

const drawFact = ([term, value]) => element('div', {}, element('dt', {}, term), element('dd', {}, value));

/** The label of a device that is waiting to be added. A webcam cannot see the screen, so the app is sent its picture. */
function drawLabel(id) {
    const src = `${location.origin}/api/devices/${id}/label.svg`;
    const advice = element('p', {}, 'Add it in the app. Type its code, or hold this label up and scan it.');
    function onclick() {
        const app = byId('app');
        app.contentWindow.postMessage({ labelInView: src }, new URL(app.src).origin);
        advice.textContent = 'The phone’s camera will see it. In the app, tap Add device and then Scan the label.';
    }
    const picture = element('img', { src, alt: 'Its label, with a QR code', width: 270, loading: 'lazy' });
    const hold = element(
        'div',
        { className: 'controls' },
        element('button', { onclick }, 'Hold label up to the phone'),
    );
    return element('div', {}, advice, picture, hold);
}

/** A device's card, and the function that brings it up to date with `SimulatedDevice.describe()`. */
export function createDeviceCard({ id, name, model, pairingCode }) {
    const factList = element('dl');
    const controlList = element('div', { className: 'controls' });
    const mishapList = element('div', { className: 'controls' });
    const hint = drawLabel(id);
    const problem = element('output');
    const label = element('small', {}, `${model} · `, element('code', { title: 'Pairing code' }, pairingCode));
    const heading = element('div', { className: 'bar' }, element('h3', {}, name), label);
    const more = element('details', {}, element('summary', {}, 'Power, network and reset'), mishapList);

    async function send(change) {
        problem.value = '';
        await api(`devices/${id}`, change).catch((error) => (problem.value = error.message));
    }

    const drawControls = (controls) => controls.map((control) => CONTROLS[control.type](control, send));
    return {
        node: element(
            'article',
            { id, className: 'card', ariaLabel: name },
            heading,
            hint,
            factList,
            controlList,
            problem,
            more,
        ),
        update({ facts, controls, mishaps }) {
            hint.hidden = !['unclaimed', 'removed'].includes(facts.Link);
            redraw(factList, facts, () => Object.entries(facts).map(drawFact));
            redraw(controlList, controls, drawControls);
            redraw(mishapList, mishaps, drawControls);
        },
    };
}
