import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';

import AudioWitness from './evidence/AudioWitness.jsx';
import PhotoWitness from './evidence/PhotoWitness.jsx';
import { useCapture } from '../hooks/useCapture.js';
import { selectSession } from '../slice.js';

/** Stays with the owner on every screen: it brings an SOS back after a restart, and captures the chosen evidence. */
export default function SosCompanion() {
    const store = useStore();
    const pathname = usePathname();
    const countingDown = useSelector((state) => selectSession(state)?.status === 'countdown');
    const photos = useCapture('photo');

    useEffect(() => {
        if (selectSession(store.getState())) router.navigate('/sos');
    }, [store]);

    useEffect(() => {
        if (countingDown && pathname !== '/sos') router.navigate('/sos');
    }, [countingDown, pathname]);

    return (
        <>
            {photos && <PhotoWitness capture={photos} />}
            <AudioWitness />
        </>
    );
}
