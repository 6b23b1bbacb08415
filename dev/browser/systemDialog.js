const BOX = 'width:280px;padding:20px;border:0;border-radius:20px;font:15px/1.4 system-ui;overflow-wrap:anywhere';
const BUTTON = 'display:block;width:100%;min-height:48px;margin-top:8px;border:0;border-radius:24px;font:inherit';

function element(tag, style, text = '') {
    return Object.assign(document.createElement(tag), { style, textContent: text });
}

/** Stands in for a screen of the phone's own. Resolves to the index of the choice, or -1 when it is dismissed. */
export function systemDialog({ title, text, choices }) {
    const dialog = Object.assign(element('dialog', BOX), { ariaLabel: title });
    const button = (label, index) =>
        Object.assign(element('button', BUTTON, label), { onclick: () => dialog.close(String(index)) });
    dialog.append(element('b', '', title), element('p', 'white-space:pre-line', text));
    dialog.append(...choices.map(button), button('Dismiss', -1));
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
        dialog.onclose = () => {
            dialog.remove();
            resolve(Number(dialog.returnValue || -1));
        };
    });
}
