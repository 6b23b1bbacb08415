import { z } from 'zod';

import { timeSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';

/** `upTo` is the time of the newest entry that was shown, so that one which arrives meanwhile stays unread. */
export const markRead = {
    schema: z.object({ upTo: timeSchema }),
    repeatable: true,
    async run(tx, { upTo }, { uid }) {
        const { activityReadAt = 0 } = await tx.get(userPath(uid));
        tx.update(userPath(uid), { activityReadAt: Math.max(activityReadAt, Math.min(upTo, tx.now)) });
    },
};
