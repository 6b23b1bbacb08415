export const PHONE_MAKES = { tecno: 'Tecno', infinix: 'Infinix', itel: 'itel', other: 'Other' };

const AUTO_START = 'Open Phone Master, then Auto-start management, and allow Maigadi.';
const UNRESTRICTED = 'In Maigadi’s app settings, open Battery and choose Unrestricted, or Don’t optimise.';
const PIN_IN_RECENTS = 'Open the recent apps, hold Maigadi’s card, and tap the padlock.';

export const BATTERY_SAVER_STEPS = {
    tecno: [
        AUTO_START,
        'In Settings, open Battery Lab and turn off power saving for apps.',
        UNRESTRICTED,
        PIN_IN_RECENTS,
    ],
    infinix: [AUTO_START, 'In Settings, open Power Marathon and turn off Power Boost.', UNRESTRICTED, PIN_IN_RECENTS],
    itel: [
        AUTO_START,
        'In Settings, open Battery and turn off Smart and Ultra power saving.',
        UNRESTRICTED,
        PIN_IN_RECENTS,
    ],
    other: [
        'In Maigadi’s app settings, allow notifications, with sound, on the lock screen.',
        'On Android, open Battery there and choose Unrestricted.',
        'Let Maigadi through Do Not Disturb, or through each Focus on an iPhone.',
    ],
};

export const REACH_WARNINGS = {
    blocked: { title: 'Notifications are off', text: 'An alarm will not ring on this phone.' },
    notSetUp: {
        title: 'Push is not set up',
        text: 'An alarm will not ring on this phone while Maigadi is closed. It comes by text even with SMS switched off, so keep your text tone on.',
    },
    failed: { title: 'Push could not be set up', text: 'An alarm may not ring on this phone. Maigadi keeps trying.' },
};

export const SILENCER_WARNINGS = {
    doNotDisturb: {
        title: 'Do Not Disturb can silence alarms',
        text: 'In the settings for Maigadi’s alarms, turn on “Override Do Not Disturb”.',
        remedy: 'Open the alarm settings',
    },
    criticalAlertsOff: {
        title: 'Silent mode silences alarms',
        text: 'Allow Critical Alerts, so that an alarm sounds even when this iPhone is on silent.',
        remedy: 'Allow Critical Alerts',
    },
    silentSwitch: {
        title: 'Silent mode silences alarms',
        text: 'Keep this iPhone’s ringer on at night, and allow Time Sensitive Notifications so that a Focus lets alarms through.',
        remedy: 'Open Maigadi’s settings',
    },
};
