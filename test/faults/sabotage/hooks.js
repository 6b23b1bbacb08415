/**
 * Node's module hook, which puts every sabotage into the source as it loads. No file changes. A function that has a
 * sabotage gets a second, faulty body, which runs only while `globalThis.sabotage` names it. So one process can try them
 * all, which matters because loading and warming up the server costs far more than a few seeds do.
 */
import { parsers } from 'prettier/plugins/acorn';

import { SABOTAGE } from './index.js';

const PROJECT_URL = new URL('../../../', import.meta.url).href;

/** The body of the innermost function under `node` that holds all the text between `from` and `to`. */
function bodyAround(node, from, to) {
    const holds = (part) => part?.type && part.start <= from && to <= part.end;
    const child = Object.values(node).flat().find(holds);
    return (child && bodyAround(child, from, to)) || (node.params && holds(node.body) ? node.body : null);
}

/** Gives the `text` to insert, and the offset to insert it `at`. */
function faultyBody(source, tree, [name, { file, swap }]) {
    const [right, wrong] = swap;
    const from = source.indexOf(right);
    const body = from >= 0 && bodyAround(tree, from, from + right.length);
    if (!body) throw new Error(`No function in ${file} has "${right}". Update the sabotage ${name}.`);

    const faulty = source.slice(body.start, from) + wrong + source.slice(from + right.length, body.end);
    const isOn = `globalThis.sabotage === '${name}'`;
    if (body.type === 'BlockStatement') return { at: body.start + 1, text: `if (${isOn}) { ${faulty} return; }` };
    return { at: body.start, text: `${isOn} ? (${faulty}) : ` };
}

export async function load(url, context, loadAsUsual) {
    const loaded = await loadAsUsual(url, context);
    const sabotages = Object.entries(SABOTAGE).filter(([, { file }]) => url === PROJECT_URL + file);
    if (sabotages.length === 0) return loaded;
    const source = String(loaded.source);
    const tree = parsers.acorn.parse(source, {});
    const insertions = sabotages.map((each) => faultyBody(source, tree, each)).sort((one, other) => other.at - one.at);
    const insert = (code, { at, text }) => code.slice(0, at) + text + code.slice(at);
    return { ...loaded, source: insertions.reduce(insert, source) };
}
