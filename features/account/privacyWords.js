import { INVITATION_LASTS_MS } from '../../functions/shared/homes.js';
import {
    ACCESS_LOG_KEPT_MS,
    ACTIVITY_KEPT_MS,
    HISTORY_KEPT_MS,
    SOS_KEPT_MS,
    STILL_KEPT_MS,
} from '../../functions/shared/retention.js';
import { DAY_MS } from '../../functions/shared/time.js';

const days = (spanMs) => `${spanMs / DAY_MS} days`;

export const PRIVACY_SECTIONS = {
    'On your phone': [
        {
            icon: 'map-marker-outline',
            title: 'Location',
            detail: 'Your phone sends it only during an SOS. Afterwards, the link shows your last position and your trail for another 24 hours, unless you stop it in SOS history.',
        },
        {
            icon: 'microphone-outline',
            title: 'Camera and microphone',
            detail: 'Used to scan a device’s label, for SOS evidence if you turn it on, and while you hold Talk.',
        },
        {
            icon: 'account-group-outline',
            title: 'Address book',
            detail: 'Only the name and number that you pick leave this phone.',
        },
    ],
    'Who sees what': [
        {
            icon: 'home-account',
            title: 'The people in your home',
            detail: 'Your name and number, the home’s address, the devices that its owner shows them, the alarms that you have seen, and what you change there. They never see your phone’s location, your SOS or your contacts.',
        },
        {
            icon: 'message-text-outline',
            title: 'Neighbours and others who are texted in an alarm',
            detail: 'The kind of alarm, the home, the room, the time and the owner’s number.',
        },
        {
            icon: 'link-variant',
            title: 'Anyone with your SOS link',
            detail: 'Your name, number, position, trail and battery level, until 24 hours after the SOS ends, unless you stop the link sooner. In an emergency, also your contacts’ names, your check-in note and any vehicle that you chose to show.',
        },
        {
            icon: 'car-search-outline',
            title: 'Anyone with a stolen vehicle’s link',
            detail: 'Its plate, make, colour, position and trail, and the number that you gave, for seven days or until you stop it.',
        },
        {
            icon: 'server-outline',
            title: 'The service that runs Maigadi',
            detail: 'It stores what is listed below, and its text and push providers carry your alerts.',
        },
        {
            icon: 'qrcode-scan',
            title: 'Google, if you scan a label on Android',
            detail: 'The scanner is Google’s. It sends Google details of this phone and app, and figures on how well it ran, but never the picture or the code. You can type the code instead.',
        },
        {
            icon: 'cctv',
            title: 'People who can see your cameras',
            detail: 'At home, video and talk go straight between the camera and their phones. When they are out, video and talk pass through the service, and only while somebody watches. The owner can turn that off for each camera.',
        },
    ],
    'How long we keep it': [
        { title: 'Number, name, contacts, devices and geofences', detail: 'Until you delete them' },
        { title: 'A home’s address and people', detail: 'Until its owner deletes them, or a member leaves' },
        { title: 'Invitations, and requests to join a home', detail: days(INVITATION_LASTS_MS) },
        { title: 'Each phone’s model, and when it signed in', detail: 'Until it signs out' },
        { title: 'SOS photos and recordings', detail: days(SOS_KEPT_MS) },
        { title: 'SOS trails', detail: `${days(SOS_KEPT_MS)} after the SOS ends` },
        { title: 'Check-in notes', detail: 'Until you check in, or a week after you miss it' },
        { title: 'Alerts in Activity', detail: days(ACTIVITY_KEPT_MS) },
        { title: 'Pictures of motion, doorbells and impacts', detail: days(STILL_KEPT_MS) },
        { title: 'Video and talk that pass through the service', detail: 'A few minutes' },
        { title: 'Door logs', detail: days(ACCESS_LOG_KEPT_MS) },
        { title: 'Positions, trips and engine commands', detail: days(HISTORY_KEPT_MS) },
        {
            title: 'Guest PINs',
            detail: 'The digits, until the lock has them and you have seen them. The name and dates, until a week after the lock drops the PIN',
        },
        {
            title: 'Names that you give to fingerprints, cards and PINs',
            detail: 'Until you take them off or remove the lock',
        },
        {
            title: 'Saved clips and snapshots',
            detail: 'On this phone only, until you delete them or sign out. Those from somebody else’s camera also go when it is no longer shown to you',
        },
    ],
    'Your choice': [
        {
            icon: 'tray-arrow-down',
            title: 'Export or delete your data',
            detail: 'In Settings you can export your data, or delete your account and all of the above. After an SOS with photos or audio, deleting has to wait for a day. A warning already sent to your contacts stays with them for a day.',
        },
    ],
};
