/** Children that are strings become text nodes, so a message or a name can never become markup. */
export function element(tag, properties, ...children) {
    const node = Object.assign(document.createElement(tag), properties);
    node.append(...children);
    return node;
}

export const byId = (id) => document.getElementById(id);

export async function api(path, body) {
    const post = body && {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
    };
    const reply = await (await fetch(`/api/${path}`, post)).json();
    if (reply.error) throw new Error(reply.error.message);
    return reply;
}

const drawnFrom = new WeakMap();

/** Draws again only when `data` has changed, so that typing and selections survive the polling. */
export function redraw(node, data, draw) {
    const key = JSON.stringify(data);
    if (drawnFrom.get(node) === key) return;
    drawnFrom.set(node, key);
    node.replaceChildren(...draw(data));
}
