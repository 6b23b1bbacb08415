import { REACH_WARNINGS } from '../constants.js';
import { turnNotificationsOn } from '../services/reach.js';
import { selectReach } from '../slice.js';

export function reachConcerns(state) {
    const reach = selectReach(state);
    if (reach === 'checking') return null;
    if (reach === 'ready') return [];
    const { title, text: detail } = REACH_WARNINGS[reach];
    const way =
        reach === 'blocked'
            ? { remedy: 'Turn on notifications', mend: turnNotificationsOn }
            : { remedy: 'Go to notification settings', route: '/notifications' };
    return [{ type: 'alarmsUnheard', key: 'reach', icon: 'bell-off-outline', title, detail, ...way }];
}
