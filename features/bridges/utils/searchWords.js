/** What a householder is told while a bridge looks for a device, and when it has found none. By link, then by reason. */
import { MAX_IP_CAMERAS } from '../../../functions/shared/ipCameras.js';

export const WHILE_SEARCHING = {
    zigbee: {
        title: 'Now put the device into pairing mode',
        text: 'Bring it near the bridge. Hold its small button for about 5 seconds, until its light blinks. The bridge listens for 3 minutes.',
    },
    matter: {
        title: 'The bridge is connecting to the device',
        text: 'This can take a minute. If the device runs on batteries, touch it to keep it awake.',
    },
    camera: {
        title: 'The bridge is looking for cameras',
        text: 'It checks that each one really sends video. This can take a minute, or longer for a recorder.',
    },
};

const USE_H264 = 'In the camera’s own settings, under Video, set the sub-stream to H.264. Then look again.';

const FAILURES = {
    zigbee: {
        notFound:
            'No sensor, alarm, siren or lock answered. Check that the device has its battery in, and that its box says Zigbee. Its leaflet says how to start pairing.',
    },
    matter: {
        badCode: 'That is not a sharing code. One of its digits may be wrong, so copy it again.',
        notFound:
            'No device accepted that code. A code lasts only a few minutes, so make a new one in the maker’s app. The maker’s hub must be on the same router as the bridge.',
        alreadyShared:
            'That device is already shared with this bridge. If you cannot see it here, remove Maigadi from its linked services in the maker’s app, and then make a new code.',
        sharedTooWidely:
            'That device cannot be shared with any more apps. Remove one of its linked services in the maker’s app, and then make a new code.',
        unsupported: 'That device is not a lock, a smoke or carbon monoxide alarm, or a door or motion sensor.',
    },
    camera: {
        notFound:
            'No camera answered. Check that it is on the same router as the bridge, and that ONVIF is turned on in its settings. If both are so, enter its address too.',
        nothingNew:
            'The bridge found only cameras that you have already added. For another, check that ONVIF is turned on, or enter its address.',
        unreachable: 'Nothing answered at that address. Check the address, and that the camera has power.',
        notOnvif:
            'Something is at that address, but it does not answer as a camera. Turn on ONVIF in its settings, or enter its rtsp:// address from its manual.',
        refused: 'The camera would not say where its video is. Enter its rtsp:// address from its manual instead.',
        wrongLogin:
            'The camera refused that user name or password. Some cameras have a separate one for ONVIF. After a few wrong tries, a camera may lock for half an hour.',
        someWrongLogin: 'Another camera refused that password. Look again with its own password.',
        noStream: 'The camera has no video at that address. Check the end of the address against its manual.',
        noVideo: 'The camera answered, but sent no video. Switch it off and on again, and try once more.',
        notH264: `This camera’s video is of a kind that many phones cannot play, such as H.265. ${USE_H264}`,
        someNotH264: `Some cameras were left out, because many phones cannot play their video. ${USE_H264}`,
        noFfmpeg: 'This bridge cannot handle video yet. Ask whoever set it up to install ffmpeg on it.',
        tooMany: `One bridge holds at most ${MAX_IP_CAMERAS} cameras. Remove one, or add another bridge.`,
    },
};

const ANY_LINK = {
    noAnswer: 'The bridge did not answer. Check its power and its network cable, and try again.',
    restarted: 'The bridge restarted while it was looking. Try again.',
    fault: 'Something went wrong on the bridge. Try again, or ask whoever set it up.',
};

export const failureWords = ({ through, reason }) =>
    new Map(Object.entries({ ...ANY_LINK, ...FAILURES[through] })).get(reason) ?? ANY_LINK.fault;

const PARTLY_FOUND = ['someNotH264', 'someWrongLogin', 'tooMany'];

export const failureTitle = ({ reason }) =>
    PARTLY_FOUND.includes(reason) ? 'Not every camera can be added' : 'Nothing was added';
