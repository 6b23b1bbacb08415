/** Moves this process's ports clear of a running `npm run dev`. Call it before loading anything that reads them. */
export function shiftPorts(by) {
    process.env.MAIGADI_PORT_SHIFT = Number(process.env.MAIGADI_PORT_SHIFT ?? 0) + by;
}
