import { useState } from 'react';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import { signedOut } from '../../../services/session.js';

export default function EraseKeptData() {
    const dispatch = useDispatch();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Button kind="quiet" title="Erase what is saved" onPress={() => setOpen(true)} />
            <Dialog
                open={open}
                local
                icon="trash-can-outline"
                title="Erase what is saved?"
                text="Clips, snapshots and any SOS evidence that was never uploaded will be gone for good."
                confirm="Erase"
                onConfirm={() => dispatch(signedOut())}
                onClose={() => setOpen(false)}
            />
        </>
    );
}
