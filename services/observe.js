/** Calls `onChange(value)` now and whenever `select` gives a new value. Returns the function that stops it. */
export function observe(store, select, onChange) {
    let value = select(store.getState());
    let stopped = false;
    const unsubscribe = store.subscribe(() => {
        // Redux still calls a listener that was removed during the same dispatch, as all are at sign-out.
        if (stopped) return;
        const next = select(store.getState());
        if (next === value) return;
        value = next;
        onChange(next);
    });
    onChange(value);
    return () => {
        stopped = true;
        unsubscribe();
    };
}
