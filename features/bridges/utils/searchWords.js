/** What a householder is told while a bridge looks for a device, and when it has found none. By link, then by reason. */

export const WHILE_SEARCHING = {
    zigbee: {
        title: 'Now put the device into pairing',
        text: 'Bring it near the bridge. Hold its small button for about 5 seconds, until its light blinks. The bridge listens for 3 minutes.',
    },
    matter: {
        title: 'The bridge is connecting to it',
        text: 'This can take a minute. If it runs on batteries, touch it to keep it awake.',
    },
};

const FAILURES = {
    zigbee: {
        notFound:
            'No sensor, alarm, siren or lock answered. Check that its battery is in and that its box says Zigbee. Its leaflet says how to start pairing.',
    },
    matter: {
        badCode: 'That is not a sharing code. One of its digits may be wrong, so copy it again.',
        notFound:
            'No device accepted that code. A code lasts only a few minutes, so make a new one in the maker’s app. The maker’s hub must be on the same router as the bridge.',
        unsupported: 'That device is not a lock, a smoke or carbon monoxide alarm, or a door or motion sensor.',
    },
};

const ANY_LINK = {
    noAnswer: 'The bridge did not answer. Check its power and its network cable, and try again.',
    restarted: 'The bridge restarted while it was looking. Try again.',
    fault: 'Something went wrong on the bridge. Try again, or ask whoever set it up.',
};

export const failureWords = ({ through, reason }) =>
    new Map(Object.entries({ ...ANY_LINK, ...FAILURES[through] })).get(reason) ?? ANY_LINK.fault;
