import { useLayoutEffect, useRef } from 'react';

import DoubleTapShield from '../../components/DoubleTapShield.jsx';

const IN_PLACE = { display: 'flex', flexDirection: 'column', flexGrow: 1 };
const FILL = { ...IN_PLACE, width: '100%', height: '100%', padding: 0, border: 0, overflow: 'hidden' };

/** A browser's video restarts when its element moves, so it stays where it is and is lifted to the top layer. */
export default function Fullscreen({ open, label, onClose, children }) {
    const layer = useRef(null);
    useLayoutEffect(() => {
        if (open) layer.current.showPopover();
    }, [open]);

    const lifted = {
        popover: 'auto',
        role: 'dialog',
        'aria-label': label,
        onToggle: ({ newState }) => newState === 'closed' && onClose(),
    };
    return (
        <div ref={layer} style={open ? FILL : IN_PLACE} {...(open && lifted)}>
            {children}
            {open && <DoubleTapShield />}
        </div>
    );
}
