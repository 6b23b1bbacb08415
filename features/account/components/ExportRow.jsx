import { useState } from 'react';

import Dialog from '../../../components/Dialog.jsx';
import Row from '../../../components/Row.jsx';
import { shareMyData } from '../services/exportData.js';

export default function ExportRow({ profile }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <Row icon="tray-arrow-down" title="Export my data" onPress={() => setOpen(true)} />
            <Dialog
                open={open}
                icon="tray-arrow-down"
                title="Export my data"
                text="You get one file with your devices, door logs, trips, contacts and SOS history. It shows where you have been, so share it with care. A tracker’s history can be many megabytes."
                confirm="Export"
                onConfirm={() => shareMyData(profile)}
                onClose={() => setOpen(false)}
            />
        </>
    );
}
