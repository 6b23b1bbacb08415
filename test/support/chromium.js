import { findOnPath } from '../../dev/launcher/prerequisites.js';

export function chromiumOptions() {
    const executablePath =
        process.env.CHROMIUM_PATH || ['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath).find(Boolean);
    if (!executablePath) throw new Error('Chromium is missing. Install it, or set CHROMIUM_PATH.');
    const args = [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--disable-quic',
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
    ];
    return { executablePath, args };
}
