import { unwatchedStatus } from './utils/modeWords.js';
import { armingOf, gapsIn, MODES } from '../../functions/shared/arming.js';
import { selectDevicesUpdatedAt } from '../devices/slice.js';
import { concernsAbout } from '../devices/utils/concerns.js';
import { selectDevicesIn, selectHomes } from '../homes/selectors.js';

/** An open door is no cause for worry until a mode relies on it. Every other gap is a concern in any mode. */
function openDoorConcerns(state, home) {
    const { mode, breakInId } = armingOf(home);
    if (mode === 'off' || breakInId) return [];
    const open = { type: 'doorAtRisk', words: 'is open', detail: `${MODES[mode]} cannot watch it until it is shut.` };
    return gapsIn(selectDevicesIn(state, home.id), mode)
        .filter(({ gap }) => gap === 'open')
        .flatMap(({ device }) => concernsAbout(device, { open }));
}

function unwatchedConcerns(state, home) {
    const status = unwatchedStatus(armingOf(home).mode, selectDevicesIn(state, home.id));
    if (status?.tone !== 'caution' || !selectDevicesUpdatedAt(state)) return [];
    return [
        {
            type: 'nothingWatches',
            key: `${home.id}:nothingWatches`,
            homeId: home.id,
            icon: 'shield-off-outline',
            title: 'A break-in may not ring the alarm',
            detail: `${status.words} Add a sensor, or change when your devices ring.`,
            remedy: 'See what rings the alarm',
            route: '/modes',
            // Only the owner is sure to be shown every device.
            needs: 'manage',
        },
    ];
}

const entryConcern = ({ id }) => ({
    type: 'doorAtRisk',
    key: `${id}:entry`,
    homeId: id,
    icon: 'timer-sand',
    title: 'Somebody has come in',
    detail: 'The alarm rings unless one of the family turns Away off.',
    remedy: 'See what set it off',
    route: '/activity',
    needs: 'control',
});

const concernsOf = (state, home) =>
    armingOf(home).entryDueAt
        ? [entryConcern(home)]
        : [...openDoorConcerns(state, home), ...unwatchedConcerns(state, home)];

export const armingFeature = {
    concerns: (state) => selectHomes(state).flatMap((home) => concernsOf(state, home)),
};
