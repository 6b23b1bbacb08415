import { findOnPath } from '../../dev/launcher/prerequisites.js';

// The headless shell builds no browser window round each page, so the flows take less time in it.
const PROGRAMS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(...moreArgs) {
    const executablePath = process.env.CHROMIUM_PATH || PROGRAMS.map(findOnPath).find(Boolean);
    if (!executablePath) throw new Error('Chromium is missing. Install it, or set CHROMIUM_PATH.');
    const args = [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--disable-quic',
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
        ...moreArgs,
    ];
    return { executablePath, args };
}

/**
 * Runs in a page. The headless shell opens a camera or microphone only with its fake prompt, which allows everything, so
 * this refuses what the flow has not granted.
 */
export function refuseUngrantedCapture() {
    const { mediaDevices, permissions } = navigator;
    const capture = mediaDevices?.getUserMedia.bind(mediaDevices);
    if (!capture) return;
    mediaDevices.getUserMedia = async (wanted) => {
        const { state } = await permissions.query({ name: wanted.video ? 'camera' : 'microphone' });
        if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
        return capture(wanted);
    };
}
