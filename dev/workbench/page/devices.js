import { createDeviceCard } from './deviceCard.js';
import { api, byId, element, redraw } from './dom.js';

const cards = new Map();

export function showDevices(devices) {
    for (const device of devices) {
        if (!cards.has(device.id)) cards.set(device.id, createDeviceCard(device));
        cards.get(device.id).update(device);
    }
    const ids = devices.map(({ id }) => id);
    redraw(byId('devices'), ids, () => ids.map((id) => cards.get(id).node));
    redraw(byId('shortcuts'), ids, () => devices.map(({ id, name }) => element('a', { href: `#${id}` }, name)));
}

export function offerBoxes(kinds, refresh) {
    const form = byId('unbox');
    const boxes = Object.entries(kinds).flatMap(([kind, { label: name }]) =>
        kind === 'lock'
            ? [6, 7].map((pinLength) => ({ kind, pinLength, name: `${name}, ${pinLength} digits` }))
            : { kind, name },
    );
    form.kind.append(...boxes.map(({ kind, name }) => element('option', { value: kind }, name)));
    form.onsubmit = async (event) => {
        event.preventDefault();
        const { id } = await api('devices', boxes[form.kind.selectedIndex]);
        await refresh();
        location.hash = id;
    };
}
