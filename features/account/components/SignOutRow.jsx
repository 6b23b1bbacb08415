import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import Row from '../../../components/rows/Row.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useUnlessSos } from '../../../services/discreetSos.js';
import { selectMedia } from '../../../services/mediaSlice.js';
import { selectNeedsPin } from '../../../services/session.js';
import { signOutOfPhone } from '../services/leave.js';

/** `onlyHere` names what exists on this phone alone, and so would be lost. */
export default function SignOutRow({ onlyHere, sosUnderway }) {
    const dispatch = useDispatch();
    const unlessSos = useUnlessSos(sosUnderway);
    const [open, setOpen] = useState(false);
    // A phone that has not given the safety PIN may not open Media.
    const mayShare = useSelector((state) => !selectNeedsPin(state) && selectMedia(state).length > 0);

    function shareFirst() {
        setOpen(false);
        router.navigate('/media?share=all');
    }

    return (
        <>
            <Row icon="logout" title="Sign out" onPress={unlessSos(() => setOpen(true))} />
            <Dialog
                open={open}
                icon="logout"
                title="Sign out?"
                text="This phone will stop getting alarms, and SOS will not work on it. Your devices stay on your account."
                confirm="Sign out"
                onConfirm={() => dispatch(signOutOfPhone())}
                onClose={() => setOpen(false)}
            >
                {onlyHere.length > 0 && (
                    <Notice title="Signing out erases these from this phone" text={onlyHere.join('\n')} />
                )}
                {mayShare && <Button icon="share-variant-outline" title="Share my clips first" onPress={shareFirst} />}
            </Dialog>
        </>
    );
}
