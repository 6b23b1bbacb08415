import { createDeviceCard } from './deviceCard.js';
import { api, byId, element, redraw } from './dom.js';

const POLL_MS = 700;
const SHOWN_MESSAGES = 30;

const cards = new Map();

const withLinks = (text) =>
    text
        .split(/(http:\/\/127\.0\.0\.1:\S+)/)
        .map((part, index) => (index % 2 ? element('a', { href: part, target: '_blank' }, part) : part));

const openAppByTap = (data) => (byId('app').src = `${appUrl}/?tapped=${encodeURIComponent(JSON.stringify(data))}`);

const drawMessage = ({ to, title, body, at, data }) =>
    element(
        'li',
        {},
        element('small', {}, `To ${to} · ${new Date(at).toLocaleTimeString()}`),
        title ? element('b', {}, title) : '',
        element('p', {}, ...withLinks(body)),
        data ? element('button', { onclick: () => openAppByTap(data) }, 'Tap') : '',
    );

const drawShortcut = ({ id, name }) => element('a', { href: `#${id}` }, name);

async function refresh() {
    const [sms, push, devices] = await Promise.all([api('sms'), api('push'), api('devices')]);
    for (const [id, messages] of Object.entries({ sms, push })) {
        redraw(byId(id), messages.slice(-SHOWN_MESSAGES).reverse(), (newest) => newest.map(drawMessage));
    }
    for (const device of devices) {
        if (!cards.has(device.id)) cards.set(device.id, createDeviceCard(device));
        cards.get(device.id).update(device);
    }
    const ids = devices.map(({ id }) => id);
    redraw(byId('devices'), ids, () => ids.map((id) => cards.get(id).node));
    redraw(byId('shortcuts'), ids, () => [...devices, { id: 'unbox', name: '+ Unbox another' }].map(drawShortcut));
}

const { appUrl, kinds, demoNumber, safetyPin } = await api('set-up');
byId('app').src = appUrl;
byId('demo-number').append(demoNumber);
byId('safety-pin').append(safetyPin);

const unbox = byId('unbox');
const boxes = Object.entries(kinds).flatMap(([kind, { label: name }]) =>
    kind === 'lock'
        ? [6, 7].map((pinLength) => ({ kind, pinLength, name: `${name}, ${pinLength} digits` }))
        : { kind, name },
);
unbox.kind.append(...boxes.map(({ kind, name }) => element('option', { value: kind }, name)));
unbox.onsubmit = (event) => {
    event.preventDefault();
    api('devices', boxes[unbox.kind.selectedIndex]);
};

const setRadios = () => api('radios/condition', { condition: byId('radios').value });
byId('radios').onchange = setRadios;
setRadios();

refresh();
setInterval(refresh, POLL_MS);
