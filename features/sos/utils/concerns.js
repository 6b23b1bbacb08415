const SOS_ON = {
    type: 'emergency',
    key: 'sos',
    icon: 'access-point',
    title: 'An SOS is on',
    brief: 'Not safe right now',
    detail: 'It stays on until you end it.',
    remedy: 'See who knows',
    route: '/sos',
};

export const sosConcerns = (isOn) => (isOn ? [SOS_ON] : []);

/** Takes what `useLocationAccess` gives. */
export function locationConcerns({ ready, shortfall, mend }) {
    if (!shortfall) return ready ? [] : null;
    const { title, text, remedy } = shortfall;
    const detail = `An SOS needs it. ${text}`;
    return [{ type: 'noLocation', key: 'location', icon: 'map-marker-off-outline', title, detail, remedy, mend }];
}
