export const MAX_QUEUED_BYTES = 60 * 1024 * 1024;
export const MAX_QUEUED_ITEMS = 1000;
const FIRST_ITEMS_KEPT = 20;

export const queuedPath = ({ id, format }) => `evidenceQueue/${id}.${format}`;

/**
 * What must go for the queue, oldest first, to fit. How it began and what is happening now matter most, so it gives up
 * what lies between: photos first, since one costs as much room as minutes of sound.
 */
export function overflowOf(waiting) {
    let bytes = waiting.reduce((sum, item) => sum + item.sizeBytes, 0);
    const between = waiting.slice(FIRST_ITEMS_KEPT, -1);
    const ofType = (type) => between.filter((item) => item.type === type);

    const dropped = [];
    for (const item of new Set([...ofType('photo'), ...ofType('audio'), ...waiting.slice(0, -1).reverse()])) {
        if (bytes <= MAX_QUEUED_BYTES && waiting.length - dropped.length <= MAX_QUEUED_ITEMS) break;
        dropped.push(item);
        bytes -= item.sizeBytes;
    }
    return dropped;
}
