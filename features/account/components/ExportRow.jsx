import { useEffect, useRef, useState } from 'react';

import Dialog from '../../../components/overlays/Dialog.jsx';
import Row from '../../../components/rows/Row.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useUnlessSos } from '../../../services/discreetSos.js';
import { shareMyData } from '../services/exportData.js';

const PART_WORDS = {
    devices: 'your devices',
    activity: 'your activity',
    incidents: 'your alarms',
    homes: 'your homes',
    sosSessions: 'your SOS history',
};

const sizeInWords = (bytes) => (bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} KB` : `${(bytes / 1e6).toFixed(2)} MB`);

function Progress({ part, name, bytes, waiting }) {
    const saved = `${sizeInWords(bytes)} saved so far.`;
    if (waiting) {
        const text = `${saved} The export goes on when the connection is back.`;
        return <Notice icon="cloud-off-outline" title="Waiting for a connection" text={text} />;
    }
    const title = `Saving ${name ?? PART_WORDS[part] ?? 'your account'}`;
    return <Notice tone="neutral" icon="cloud-sync-outline" title={title} text={`${saved} Keep Maigadi open.`} />;
}

/** Closing it stops the export. */
function ExportDialog({ profile, onClose }) {
    const [progress, setProgress] = useState(null);
    const underway = useRef(null);
    const isOpen = useRef(false);
    useEffect(() => {
        isOpen.current = true;
        return () => {
            isOpen.current = false;
            underway.current?.abort();
        };
    }, []);

    async function run() {
        // The dialog may have been closed while the link was being tested.
        if (!isOpen.current) return;
        const abort = (underway.current = new AbortController());
        try {
            await shareMyData(profile, { signal: abort.signal, onProgress: setProgress });
        } finally {
            // After a failure, this ends the pages that were being read ahead.
            abort.abort();
            setProgress(null);
        }
    }

    return (
        <Dialog
            open
            icon="tray-arrow-down"
            title="Export my data"
            text="One file holds your homes, devices, alarms, door logs, trips, contacts and SOS history. It can be large, and it shows where you have been, so share it with care."
            confirm="Export"
            onConfirm={run}
            onClose={onClose}
        >
            {progress && <Progress {...progress} />}
        </Dialog>
    );
}

/** The file would show a robber the home's address, every trip, and that an SOS is on. */
export default function ExportRow({ profile, sosUnderway }) {
    const unlessSos = useUnlessSos(sosUnderway);
    const [open, setOpen] = useState(false);
    return (
        <>
            <Row icon="tray-arrow-down" title="Export my data" onPress={unlessSos(() => setOpen(true))} />
            {open && <ExportDialog profile={profile} onClose={() => setOpen(false)} />}
        </>
    );
}
