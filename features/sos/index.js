import { sosMoved, sosReported, sosReportFailed, sosSlice } from './slice.js';
import { newId } from '../../services/ids.js';
import { observe } from '../../services/observe.js';
import { platform } from '../../services/platform.js';
import { callFunction } from '../../services/server.js';

const REPORT_EVERY_MS = 10000;

function runSos({ store }) {
    const current = () => store.getState().sos.session;
    let timer;

    function report(fix) {
        const session = current();
        return callFunction('sos', { action: 'sos.report', id: newId(), input: { ...session, fix } }).then(
            () => store.dispatch(sosReported(session.status)),
            () => store.dispatch(sosReportFailed()),
        );
    }

    async function tick() {
        timer = setTimeout(tick, REPORT_EVERY_MS);
        await report();
        const fix = current()?.status === 'active' && (await platform.location.current().catch(() => null));
        if (fix && current()?.status === 'active') await report(fix);
    }

    return observe(store, current, (session) => {
        clearTimeout(timer);
        if (session?.status === 'countdown') {
            timer = setTimeout(() => store.dispatch(sosMoved('active')), session.startedAt - Date.now());
        } else if (session) tick();
    });
}

export const sosFeature = { slices: [{ slice: sosSlice, version: 1 }], whileSignedIn: runSos };
