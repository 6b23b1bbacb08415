/** What a bridge says is wrong with one of its cameras. Each fault has its `cause`, and the `advice` that mends it. */
const VIDEO_FAULTS = {
    unreachable: {
        cause: 'The bridge gets no video from this camera.',
        advice: 'The bridge itself is working, so check the camera’s power, and its cable or Wi-Fi.',
    },
    wrongLogin: {
        cause: 'The camera refuses the password that the bridge has.',
        advice: 'Its password may have been changed, or the camera may have been reset. The bridge needs the new password.',
        needsPassword: true,
    },
    notH264: {
        cause: 'The camera now sends a kind of video that many phones cannot play.',
        advice: 'In the camera’s own settings, under Video, set the sub-stream to H.264. The picture then comes back by itself.',
    },
    noFfmpeg: {
        cause: 'The bridge has lost the program that handles video.',
        advice: 'Ask whoever set the bridge up to install ffmpeg on it again.',
    },
};

const BRIDGE_OFFLINE = {
    cause: 'This camera went offline with its bridge.',
    advice: 'Check that the bridge and the router have power.',
};

const RECORDING_FAULTS = {
    diskFull: {
        cause: 'The bridge’s disk is full of other files.',
        advice: 'Ask whoever set the bridge up to make room on it. Live video and alerts still work.',
    },
    diskFailed: {
        cause: 'The bridge cannot write to its disk.',
        advice: 'Check that the disk is plugged in, or ask whoever set the bridge up. Live video and alerts still work.',
    },
};

export function videoFaultOf({ online, lostWithBridgeAt, camera }) {
    if (online) return undefined;
    return lostWithBridgeAt ? BRIDGE_OFFLINE : VIDEO_FAULTS[camera?.videoFault];
}

export const recordingFaultOf = ({ online, camera }) => (online ? RECORDING_FAULTS[camera?.recordingFault] : undefined);

export const wordsFor = (fault) => fault && `${fault.cause} ${fault.advice}`;
