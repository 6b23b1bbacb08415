const ONE_ADDRESS = [{ label: 'Secret address', tail: '' }];

const hookAddresses = (testQuery = '') => [
    { label: 'Alarm address', tail: '/alarm' },
    { label: 'Alarm off address', tail: '/clear' },
    { label: 'Test address', tail: `/test${testQuery}` },
];

const ALARM = {
    limit: 'It reports alarms only. Maigadi cannot tell when its power or the Wi-Fi fails, so test it every week.',
    warning: 'Keep these addresses private. Anybody who has them could raise or clear an alarm.',
    howToWake: 'Press its test button.',
    stillUnproven: 'That shows that one address works. Check that the alarm has the other two as well.',
};

/**
 * How each kind in `OWN_HARDWARE` is set up. Each of its `addresses` is the secret one with a `tail`. `steps` are for a
 * householder, and the terms of the trade belong in `installerSteps`. With a `sendTitle`, the address can be sent in a
 * message. An alarm's cannot, since a chat app that previews it might set the alarm off.
 */
export const GUIDES = {
    sparePhone: {
        about: 'An old Android phone or iPhone can be your car’s tracker. It needs mobile data and a free app.',
        limit: 'Hide the phone in the car and keep it charging. It cannot cut the engine.',
        steps: [
            'On the spare phone, install the free app called “Traccar Client”.',
            'Send the secret address to that phone, and paste it into the app’s settings as “Server URL”.',
            'In the same settings, set “Location accuracy” to High and “Stationary heartbeat” to 300.',
        ],
        sendTitle: 'Send to the spare phone',
        addresses: ONE_ADDRESS,
        warning: 'Send it only to the spare phone. Anybody who has it could send false positions.',
        howToWake: 'Turn on “Continuous tracking” in that app.',
    },
    wiredTracker: {
        about: 'A GT06, SinoTrack or Coban tracker that is fitted in your car can report to Maigadi. Its installer connects it for you.',
        limit: 'Once it reports, you can set up the engine cut in its Device settings.',
        steps: [
            'Send the set-up steps to whoever installed the tracker.',
            'When they have followed them, start the car to wake the tracker.',
        ],
        installerSteps: [
            'On the Traccar server, set forward.type to json and give it any forward.url.',
            'Edit this tracker in Traccar, and add the attribute forward.url.',
            'Paste the secret address as its value, and save.',
        ],
        sendTitle: 'Send to your installer',
        addresses: ONE_ADDRESS,
        warning: 'Send it only to your installer. Anybody who has it could send false positions.',
        howToWake: 'Start the car to wake its tracker.',
    },
    smokeAlarm: {
        ...ALARM,
        about: 'A Shelly Plus Smoke on your Wi-Fi can tell Maigadi when it goes off.',
        steps: [
            'Press the alarm’s button three times to wake it, and open its settings page in a browser.',
            'Under “Actions”, add one action each for Alarm, Alarm off and Alarm test.',
            'Paste the matching address from below into each action.',
        ],
        // Shelly replaces this placeholder with its battery level. Only the test address carries it, so that a fault in
        // filling it in can never break the call for a real alarm.
        addresses: hookAddresses('?battery=${status["devicepower:0"].battery.percent}'),
    },
    gasAlarm: {
        ...ALARM,
        about: 'An electrician can connect a certified gas alarm to Maigadi, by wiring it to a small Wi-Fi switch.',
        steps: [
            'Show this screen to whoever is installing the alarm.',
            'When they have finished, press the alarm’s test button.',
        ],
        installerSteps: [
            'Wire the alarm’s contact to a Wi-Fi relay that can call an HTTPS address.',
            'In the relay’s actions or webhooks, have it call the first address when the alarm starts, and the second when it stops.',
            'Use the third address if the relay can tell a test from an alarm.',
        ],
        addresses: hookAddresses(),
    },
};

export const ENGINE_CONTROL_STEPS = [
    'Use Traccar 6.7 or newer, at a public HTTPS address.',
    'Give the owner a Traccar account that has this tracker, with “Limit commands” off.',
    'In that account’s Preferences, make a token with a distant expiry. Otherwise it lasts only a week.',
    'Send the owner Traccar’s address and the token. Maigadi calls them the tracking website and the access key.',
];
