import { useState } from 'react';

import { isJump } from '../../../functions/shared/fixes.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';

const TRAIL_POINTS = 120;
const LONGEST_GAP_MS = 2 * MINUTE_MS;

/** The positions seen since the screen opened, which cost no extra data. A gap starts it anew. */
export function useTrail(position) {
    const [trail, setTrail] = useState([position]);
    const last = trail.at(-1);
    if (last.at !== position.at) {
        const joins = position.at - last.at < LONGEST_GAP_MS && !isJump(last, position);
        setTrail([...(joins ? trail.slice(-TRAIL_POINTS) : []), position]);
    }
    return trail;
}
