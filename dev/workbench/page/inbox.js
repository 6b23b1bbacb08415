import { byId, element, redraw } from './dom.js';

const SHOWN_MESSAGES = 30;

// The messages themselves give Lagos time.
const lagosTime = new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium', timeZone: 'Africa/Lagos' });

const withLinks = (text) =>
    text
        .split(/(http:\/\/127\.0\.0\.1:\S+)/)
        .map((part, index) => (index % 2 ? element('a', { href: part, target: '_blank' }, part) : part));

// The server takes the workbench for one more of Amina's phones, and so tells it of her own SOS.
const isOnlyForWorkbench = ({ data, tokens }) =>
    data?.type === 'sosStarted' && tokens?.every((token) => token.startsWith('workbench:'));

function drawMessage({ to, name, title, body, at, data, canOpen }, phones) {
    return element(
        'li',
        { className: 'card' },
        element('small', {}, `To ${name ? `${name}, ` : ''}${to} · ${lagosTime.format(at)}`),
        title ? element('b', {}, title) : '',
        element('p', {}, ...withLinks(body)),
        canOpen ? element('button', { onclick: () => phones.withNumber(to).openByTap(data) }, 'Tap to open') : '',
    );
}

export function showInbox(id, messages, { phones, names }) {
    const newest = messages
        .filter((message) => !isOnlyForWorkbench(message))
        .slice(-SHOWN_MESSAGES)
        .reverse()
        .map((message) => ({
            ...message,
            name: names[message.to]?.split(' ')[0],
            canOpen: Boolean(message.data && phones.withNumber(message.to)),
        }));
    redraw(byId(id), newest, () => newest.map((message) => drawMessage(message, phones)));
}
