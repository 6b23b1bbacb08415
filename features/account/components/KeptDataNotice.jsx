import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Dialog from '../../../components/Dialog.jsx';
import Notice from '../../../components/Notice.jsx';
import { selectKeptFor, signedOut } from '../../../services/session.js';

/** Shown when the phone lost its sign-in without the owner asking. */
export default function KeptDataNotice() {
    const dispatch = useDispatch();
    const [erasing, setErasing] = useState(false);
    if (!useSelector(selectKeptFor)) return null;
    return (
        <Notice
            title="This phone was signed out"
            text="SOS and the alert screen are off. Sign in with the same number to keep what is saved here. Any other number erases it."
        >
            <Button kind="caution" size="small" title="Erase it now" onPress={() => setErasing(true)} />
            <Dialog
                open={erasing}
                local
                icon="trash-can-outline"
                title="Erase what is saved?"
                text="Clips, snapshots and any SOS evidence that was never uploaded will be gone for good."
                confirm="Erase"
                onConfirm={() => dispatch(signedOut())}
                onClose={() => setErasing(false)}
            />
        </Notice>
    );
}
