import { documentId, endAt, limit, orderBy, startAfter, where } from 'firebase/firestore';

import { devicePath } from '../../../functions/shared/paths.js';

export const LOG_PAGE_SIZE = 30;

/**
 * A lock's log, newest first, a page at a time. `onChange` gets `{ events, hasOlder, loading }`. A page is pinned to
 * its last row before the next one opens, so an event that arrives late lands in its place and pushes none out.
 */
export function openLog({ device, method, watchList }, onChange) {
    const path = devicePath(device, 'accessEvents');
    const filter = method ? [where('method', '==', method)] : [];
    const order = [...filter, orderBy('at', 'desc'), orderBy(documentId(), 'desc')];
    const pages = [];
    const hasOlder = () => pages.at(-1).events?.length === LOG_PAGE_SIZE;

    function announce() {
        const events = pages.flatMap((page) => page.events ?? []);
        onChange({ events, hasOlder: hasOlder(), loading: !pages.at(-1).events });
    }

    function listen(page, end) {
        const stopEarlier = page.stop;
        page.stop = watchList(path, [...order, ...page.start, end], (events) => {
            page.events = events;
            announce();
        });
        stopEarlier?.();
    }

    function addPage(...start) {
        pages.push({ start });
        listen(pages.at(-1), limit(LOG_PAGE_SIZE));
    }

    addPage();
    return {
        loadOlder() {
            if (!hasOlder()) return;
            const { at, id } = pages.at(-1).events.at(-1);
            listen(pages.at(-1), endAt(at, id));
            addPage(startAfter(at, id));
            announce();
        },
        close: () => pages.forEach((page) => page.stop()),
    };
}
