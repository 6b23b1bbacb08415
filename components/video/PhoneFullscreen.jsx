import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { logIfBug } from '../../services/log.js';
import Overlay from '../overlays/Overlay.jsx';

// A tablet in split view refuses to turn, and the picture then fills the window as it is.
const stayAsIs = (error) => logIfBug(error, 'turning the screen');

/**
 * Shows `children` in place, or sideways over the whole screen. That mounts the video's view anew, which on a phone
 * does not interrupt its player.
 */
export default function PhoneFullscreen({ open, label, onClose, children }) {
    useEffect(() => {
        if (!open) return;
        lockAsync(OrientationLock.LANDSCAPE).catch(stayAsIs);
        return () => void unlockAsync().catch(stayAsIs);
    }, [open]);

    if (!open) return children;
    return (
        <Overlay label={label} onClose={onClose}>
            <StatusBar hidden />
            {children}
        </Overlay>
    );
}
