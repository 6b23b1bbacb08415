/** Calls `onChange(value)` now and whenever `select` gives a new value. Returns the function that stops it. */
export function observe(store, select, onChange) {
    let value = select(store.getState());
    const stop = store.subscribe(() => {
        const next = select(store.getState());
        if (next === value) return;
        value = next;
        onChange(next);
    });
    onChange(value);
    return stop;
}
