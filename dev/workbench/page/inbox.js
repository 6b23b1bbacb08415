import { byId, element, redraw } from './dom.js';

const SHOWN_MESSAGES = 30;

// The messages themselves give Lagos time.
const lagosTime = new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium', timeZone: 'Africa/Lagos' });

const withLinks = (text) =>
    text
        .split(/(http:\/\/127\.0\.0\.1:\S+)/)
        .map((part, index) => (index % 2 ? element('a', { href: part, target: '_blank' }, part) : part));

function openAppByTap(data) {
    const app = byId('app');
    app.src = new URL(`/?tapped=${encodeURIComponent(JSON.stringify(data))}`, app.src);
}

const drawMessage = ({ to, title, body, at, data }) =>
    element(
        'li',
        { className: 'card' },
        element('small', {}, `To ${to} · ${lagosTime.format(at)}`),
        title ? element('b', {}, title) : '',
        element('p', {}, ...withLinks(body)),
        data ? element('button', { onclick: () => openAppByTap(data) }, 'Tap to open') : '',
    );

export const showInbox = (id, messages) =>
    redraw(byId(id), messages.slice(-SHOWN_MESSAGES).reverse(), (newest) => newest.map(drawMessage));
