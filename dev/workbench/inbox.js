import { EventEmitter } from 'node:events';

import { Router } from 'express';

const isDeliverable = ({ to, tokens }) => /^\+\d+$/.test(to) && (tokens?.some((token) => /^\S+$/.test(token)) ?? true);

/** A provider's stand-in: it keeps what it is sent, and refuses a malformed address or a number that it is told to. */
export function createInbox() {
    const messages = [];
    const refused = new Set();
    const arrivals = new EventEmitter().setMaxListeners(0);

    function accept({ body }, response) {
        if (refused.has(body.to) || !isDeliverable(body)) {
            return response.status(502).json({ error: { message: 'The provider refused it.' } });
        }
        messages.push({ ...body, at: Date.now() });
        arrivals.emit(`to ${body.to}`);
        response.json({});
    }

    /** Gives one phone's messages past the cursor `after`, waiting for some. With no cursor, gives the present one. */
    function waitForNext({ query: { to, token, after } }, response) {
        const isForPhone = (message) => message.to === to && (message.tokens?.includes(token) ?? true);
        const unread = () => (after ? messages.slice(Number(after)).filter(isForPhone) : []);
        const answer = () => response.json({ cursor: messages.length, messages: unread() });
        if (!after || unread().length > 0) return answer();
        arrivals.once(`to ${to}`, answer);
        response.on('close', () => arrivals.off(`to ${to}`, answer));
    }

    return Router()
        .get('/', (_request, response) => response.json(messages))
        .post('/', accept)
        .get('/next', waitForNext)
        .post('/refuse', ({ body: { to, refuse } }, response) => {
            refused[refuse ? 'add' : 'delete'](to);
            response.json({});
        });
}
