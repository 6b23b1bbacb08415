import { api, element, redraw } from './dom.js';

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
        return element('label', {}, label, element('input', { type: 'file', accept, onchange }));
    },

    audio: ({ label, src }) => element('label', {}, label, element('audio', { src, controls: true })),
};

/** A device's card, and the function that brings it up to date with `SimulatedDevice.describe()`. */
export function createDeviceCard({ id, name, model, pairingCode }) {
    const factList = element('dl');
    const controlList = element('div', { className: 'controls' });
    const problem = element('output');
    const label = element('small', {}, `${model} · `, element('code', {}, pairingCode));

    async function send(change) {
        problem.value = '';
        await api(`devices/${id}`, change).catch((error) => (problem.value = error.message));
    }

    const drawFact = ([term, value]) => [element('dt', {}, term), element('dd', {}, value)];
    return {
        node: element(
            'article',
            { id, ariaLabel: name },
            element('div', {}, element('h3', {}, name), label),
            controlList,
            problem,
            factList,
        ),
        update({ facts, controls }) {
            redraw(factList, facts, () => Object.entries(facts).flatMap(drawFact));
            redraw(controlList, controls, () => controls.map((control) => CONTROLS[control.type](control, send)));
        },
    };
}
