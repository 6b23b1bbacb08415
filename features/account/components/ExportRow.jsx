import { useState } from 'react';

import Dialog from '../../../components/overlays/Dialog.jsx';
import Row from '../../../components/rows/Row.jsx';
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
                text="One file holds your devices, door logs, trips, contacts and SOS history. It can be large, and it shows where you have been, so share it with care."
                confirm="Export"
                onConfirm={() => shareMyData(profile)}
                onClose={() => setOpen(false)}
            />
        </>
    );
}
