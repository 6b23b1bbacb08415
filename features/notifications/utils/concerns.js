import { REACH_WARNINGS } from '../constants.js';

export function reachConcerns(reach, turnOn) {
    if (reach === 'checking') return null;
    if (reach === 'ready') return [];
    const { title, text: detail } = REACH_WARNINGS[reach];
    const way =
        reach === 'blocked'
            ? { remedy: 'Turn on notifications', mend: turnOn }
            : { remedy: 'Go to notification settings', route: '/notifications' };
    return [{ type: 'alarmsUnheard', key: 'reach', icon: 'bell-off-outline', title, detail, ...way }];
}
