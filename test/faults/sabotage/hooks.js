/** Node's module hooks, through which `run.js` puts one sabotage into the source as it loads. No file changes. */
let chosen;

export function initialize(sabotage) {
    chosen = sabotage;
}

export async function load(url, context, loadAsUsual) {
    const loaded = await loadAsUsual(url, context);
    if (url !== new URL(`../../../${chosen.file}`, import.meta.url).href) return loaded;
    const [right, wrong] = chosen.swap;
    const source = String(loaded.source);
    if (!source.includes(right)) throw new Error(`${chosen.file} no longer has "${right}". Update its sabotage.`);
    return { ...loaded, source: source.replace(right, wrong) };
}
