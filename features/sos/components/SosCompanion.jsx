import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import EvidenceCamera from './evidence/EvidenceCamera.jsx';
import { evidenceCamera } from '../services/runSos.js';
import { screenAskedFor, selectConcealed, selectScreenWanted, selectSession } from '../slice.js';

const selectCountingDown = (state) => selectSession(state)?.status === 'countdown';
const selectTakesPhotos = (state) => Boolean(selectSession(state)?.capture.photo);

/** Mounted beside every signed-in screen. It opens and leaves the SOS screen, and lends the runner a camera. */
export default function SosCompanion() {
    const store = useStore();
    const isShowing = usePathname() === '/sos';
    const wanted = useSelector(selectScreenWanted);
    const countingDown = useSelector(selectCountingDown);
    const concealed = useSelector(selectConcealed);

    // An app that is reopened during an SOS goes back to it, unless it is discreet.
    useEffect(() => {
        const session = selectSession(store.getState());
        if (session && !session.discreet) store.dispatch(screenAskedFor(true));
    }, [store]);

    useEffect(() => {
        if (isShowing && wanted) store.dispatch(screenAskedFor(false));
        if (isShowing || !(wanted || countingDown)) return;
        Keyboard.dismiss();
        router.navigate('/sos');
    }, [store, isShowing, wanted, countingDown]);

    useEffect(() => {
        if (isShowing && concealed) router.dismissTo('/');
    }, [isShowing, concealed]);

    return useSelector(selectTakesPhotos) && <EvidenceCamera ref={evidenceCamera} />;
}
