const mapValues = (object, change) =>
    Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/**
 * A storage for one slice whose `byId` is large and changes a record at a time. redux-persist writes a
 * whole slice at every change. Here each record has a key of its own, and only those that changed are written. The
 * slice's other fields stay under its usual key, in the usual form, so that its migrations work as any other's do.
 * It takes and gives the state itself, so redux-persist must be told not to serialize it.
 */
export function createRecordStorage(storage) {
    // By key: the record that is known to be stored there, or undefined when it is not known what is.
    const stored = new Map();
    let lastChange = Promise.resolve();
    let newest;

    const inTurn = (work) => (lastChange = lastChange.then(work, work));

    async function putRecord(key, record) {
        stored.set(key, undefined);
        const written = await storage.setItem(key, record ? JSON.stringify(record) : null);
        if (written && record) stored.set(key, record);
        else if (written) stored.delete(key);
        return written;
    }

    async function save(key, { byId = {}, ...fields }) {
        // The app opened without this slice, and must not take that for having no records.
        if ([key, `${key}:`].some(storage.wasUnreadable)) return;
        const wanted = new Map(Object.entries(byId).map(([id, record]) => [`${key}:${id}`, record]));
        const changed = [...new Set([...stored.keys(), ...wanted.keys()])].filter(
            (each) => !wanted.has(each) || wanted.get(each) !== stored.get(each),
        );
        const written = await Promise.all(changed.map((each) => putRecord(each, wanted.get(each))));
        // The other fields say how fresh the records are, so they must not get ahead of them.
        if (written.every(Boolean)) await storage.setItem(key, JSON.stringify(mapValues(fields, JSON.stringify)));
    }

    return {
        async getItem(key) {
            const [fields, keys] = await Promise.all([storage.getItem(key), storage.keysUnder(`${key}:`)]);
            for (const each of keys ?? []) stored.set(each, undefined);
            if (!fields || !keys) return null;
            await Promise.all(keys.map(async (each) => stored.set(each, JSON.parse(await storage.getItem(each)))));
            const found = [...stored.values()].filter(Boolean);
            const byId = Object.fromEntries(found.map((record) => [record.id, record]));
            return { ...mapValues(JSON.parse(fields), JSON.parse), byId };
        },

        setItem(key, staged) {
            // A copy, because redux-persist goes on changing the object that it hands over.
            const state = (newest = { ...staged });
            return inTurn(() => state === newest && save(key, state));
        },

        /** Rejects if any part is still there. */
        removeItem: (key) =>
            inTurn(async () => {
                const keys = await storage.keysUnder(`${key}:`);
                if (!keys) throw new Error('The phone’s storage could not be listed.');
                stored.clear();
                await Promise.all([key, ...keys].map((each) => storage.removeItem(each)));
            }),
    };
}
