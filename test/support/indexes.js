/**
 * The emulator runs any query, where Firestore refuses one that has no index. Every query that the server tests and
 * the Chromium flows really make passes through `missingIndex`.
 */
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

const DECLARED = JSON.parse(readFileSync(new URL('../../firestore.indexes.json', import.meta.url), 'utf8'));

const MATCHING = ['==', 'in', 'EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const CONTAINING = ['array-contains', 'array-contains-any', 'ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

/** The fields that an index must start with, in any order, and the `[field, direction]` list that must follow. */
function shapeOf({ filters, orders }) {
    const pins = ([, operator]) => MATCHING.includes(operator) || CONTAINING.includes(operator);
    const sorted = orders.filter(([field]) => field !== '__name__');
    for (const [field] of filters.filter((filter) => !pins(filter))) {
        if (!sorted.some(([other]) => other === field)) sorted.push([field, sorted.at(-1)?.[1] ?? 'ASCENDING']);
    }
    return { pinned: filters.filter(pins), sorted };
}

function hasSingleField({ fieldOverrides }, { collection, scope }, [field, mode]) {
    const override = fieldOverrides.find((each) => each.collectionGroup === collection && each.fieldPath === field);
    if (!override) return scope === 'COLLECTION';
    const serves = ({ order, arrayConfig }) =>
        CONTAINING.includes(mode) ? arrayConfig : order && (MATCHING.includes(mode) || order === mode);
    return override.indexes.some((index) => index.queryScope === scope && serves(index));
}

function hasComposite({ indexes }, { collection, scope }, { pinned, sorted }) {
    return indexes.some(({ collectionGroup, queryScope, fields }) => {
        const named = fields.filter(({ fieldPath }) => fieldPath !== '__name__');
        const head = named.slice(0, pinned.length).map(({ fieldPath }) => fieldPath);
        const tail = named.slice(pinned.length).map(({ fieldPath, order }) => [fieldPath, order]);
        const fits = pinned.every(([field]) => head.includes(field)) && isDeepStrictEqual(tail, sorted);
        return collectionGroup === collection && queryScope === scope && fits;
    });
}

/** Words for the index that `{ collection, scope, filters, orders }` lacks, or null when it has one. */
export function missingIndex(query, declared = DECLARED) {
    const shape = shapeOf(query);
    const parts = [...shape.pinned, ...shape.sorted];
    // Firestore merges single-field indexes for equalities alone.
    const simple = shape.sorted.length === 0 || parts.length === 1;
    if (simple && parts.every((part) => hasSingleField(declared, query, part))) return null;
    if (hasComposite(declared, query, shape)) return null;
    const fields = parts.map((part) => part.join(' ')).join(', ');
    return `firestore.indexes.json lacks a ${query.scope} index on ${query.collection}: ${fields}`;
}

/** From the arguments of the server's `store.query`. */
export const serverQuery = (path, { where = [], orderBy, group } = {}) => ({
    collection: path.split('/').at(-1),
    scope: group ? 'COLLECTION_GROUP' : 'COLLECTION',
    filters: where.map(([field, operator]) => [field, operator]),
    orders: orderBy ? [[orderBy[0], orderBy[1] === 'desc' ? 'DESCENDING' : 'ASCENDING']] : [],
});

export const noteMissingIndexes = (store, found) => ({
    ...store,
    query(...query) {
        const words = missingIndex(serverQuery(...query));
        if (words) found.add(words);
        return store.query(...query);
    },
});

function filtersOf({ compositeFilter, fieldFilter, unaryFilter } = {}) {
    if (compositeFilter) return compositeFilter.filters.flatMap((filter) => filtersOf(filter));
    const filter = fieldFilter ?? unaryFilter;
    return filter ? [[filter.field.fieldPath, filter.op]] : [];
}

/** The queries that one of the page's requests sends to Firestore. */
export function appQueries(request) {
    if (!request.url().includes('/Listen/channel')) return [];
    return [...new URLSearchParams(request.postData() ?? '')]
        .filter(([name]) => name.endsWith('__data__'))
        .flatMap(([, message]) => JSON.parse(message).addTarget?.query?.structuredQuery ?? [])
        .map(({ from: [{ collectionId, allDescendants }], where, orderBy = [] }) => ({
            collection: collectionId,
            scope: allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
            filters: filtersOf(where),
            orders: orderBy.map(({ field, direction }) => [field.fieldPath, direction]),
        }));
}
