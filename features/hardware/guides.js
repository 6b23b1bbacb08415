const oneAddress = (label) => [{ label, tail: '' }];

const hookAddresses = (testQuery = '') => [
    { label: 'Alarm address', tail: '/alarm' },
    { label: 'Alarm off address', tail: '/clear' },
    { label: 'Test address', tail: `/test${testQuery}` },
];

const ALARM = {
    limit: 'It reports alarms only. Maigadi cannot tell when its power or the Wi-Fi fails, so test it every week.',
    care: 'Keep these addresses private. Anyone who has them could raise or clear an alarm.',
    nudge: 'Press its test button.',
    stillUnproven: 'That proves one address. Check that it has the others too.',
};

/** How each kind in `OWN_HARDWARE` is set up. Each of its `addresses` is the secret one with a `tail`. */
export const GUIDES = {
    sparePhone: {
        about: 'Any Android phone or iPhone with data can track your car, with the free Traccar Client app.',
        limit: 'Hide it in the car and keep it charging. It cannot cut the engine.',
        steps: [
            'Install Traccar Client on the spare phone.',
            'In its settings, set Server URL to the address below.',
            'Set accuracy to High, and the heartbeat to 300 seconds.',
        ],
        addresses: oneAddress('Server URL'),
        care: 'Send it only to the spare phone.',
        nudge: 'Turn its tracking on.',
    },
    wiredTracker: {
        about: 'A GT06, SinoTrack or Coban tracker reaches Maigadi through a Traccar server: yours or your installer’s.',
        limit: 'Once it reports, set up engine control in its Device settings.',
        steps: [
            'Ask whoever runs Traccar to turn on JSON forwarding.',
            'In Traccar, edit this tracker and add the attribute forward.url.',
            'Paste the address below as its value, and save.',
        ],
        addresses: oneAddress('Forwarding address'),
        care: 'Send it only to your installer.',
        nudge: 'Start the car to wake it.',
    },
    smokeAlarm: {
        ...ALARM,
        about: 'A Shelly Plus Smoke on your Wi-Fi can call Maigadi when it goes off.',
        steps: [
            'Press its button three times to wake it, and open its page in a browser.',
            'Under Actions, add one each for Alarm, Alarm off and Alarm test.',
            'Give each its address from below.',
        ],
        // Shelly fills in its battery. Only the test carries that, so that it can never spoil an alarm's call.
        addresses: hookAddresses('?battery=${status["devicepower:0"].battery.percent}'),
    },
    gasAlarm: {
        ...ALARM,
        about: 'Use a certified gas alarm whose contact is wired to a Wi-Fi relay that can call an HTTPS address.',
        steps: [
            'Open the relay’s actions, or webhooks.',
            'Have it call the first address when the alarm starts, and the second when it stops.',
            'Use the third if it can tell a test apart.',
        ],
        addresses: hookAddresses(),
    },
};
