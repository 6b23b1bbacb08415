import sax from 'sax';

export const escapeXml = (text) => text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);

/** A tree of `{ name, attributes, text, children }`, without prefixes. It forgives faults, as cameras make many. */
export function parseXml(xml) {
    const open = [{ text: '', children: [] }];
    const parser = sax.parser(true);
    parser.onerror = () => parser.resume();
    parser.onopentag = ({ name, attributes }) => {
        const element = { name: name.split(':').pop(), attributes, text: '', children: [] };
        open.at(-1).children.push(element);
        open.push(element);
    };
    parser.ontext = parser.oncdata = (text) => (open.at(-1).text += text);
    parser.onclosetag = () => open.pop();
    parser.write(xml);
    return open[0];
}

export const findAll = (element, name) =>
    element?.children.flatMap((child) => (child.name === name ? child : findAll(child, name))) ?? [];

/** The first element that lies, at any depth, inside one of each of `names` in turn. */
export const find = (element, ...names) => names.reduce((parent, name) => findAll(parent, name)[0], element);

export const textAt = (element, ...names) => find(element, ...names)?.text.trim();
