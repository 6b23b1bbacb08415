import { useSelector } from 'react-redux';

import { may } from '../functions/shared/homes.js';
import { selectRole } from '../services/memberships.js';

/**
 * Gives `(permission) => boolean` for what this person may do with a home, a device or an incident. The permissions are
 * in `functions/shared/homes.js`. A screen hides what is not allowed, and the server refuses it.
 */
export function useMay(thing) {
    const role = useSelector((state) => thing && selectRole(state, thing));
    return (permission) => may(role, permission);
}
