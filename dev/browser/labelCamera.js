/** Lets expo-camera scan a simulated device's label in a browser. The picture is drawn, and the decoding is real. */
import { prepareZXingModule } from 'barcode-detector/polyfill';

import { URLS } from '../standIns/servedFrom.js';

const SIDE_PX = 720;
const FRAME_MS = 100;

// Otherwise the decoder is fetched from a public host.
prepareZXingModule({ overrides: { locateFile: (name) => `${URLS.workbench}/qr-reader/${name}` } });

let labelInView = null;

window.addEventListener('message', ({ origin, data }) => {
    const isOurs = [URLS.workbench, URLS.app].includes(origin.replace('localhost', '127.0.0.1'));
    if (isOurs && data?.labelInView) labelInView = data.labelInView;
});

async function filmLabel(src) {
    const label = Object.assign(new Image(), { crossOrigin: 'anonymous', src });
    await label.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: SIDE_PX, height: SIDE_PX });
    const pen = canvas.getContext('2d');
    const stream = canvas.captureStream();
    // expo-camera mirrors the picture of any camera that does not say that it faces away.
    const [track] = stream.getVideoTracks();
    const settings = { ...track.getSettings(), facingMode: 'environment' };
    track.getSettings = () => settings;
    const timer = setInterval(() => {
        if (!stream.active) clearInterval(timer);
        pen.reset();
        pen.fillStyle = '#b9b4aa';
        pen.fillRect(0, 0, SIDE_PX, SIDE_PX);
        // A hand is never quite still.
        pen.translate(SIDE_PX / 2, SIDE_PX / 2);
        pen.rotate(-0.06 + 0.02 * Math.sin(Date.now() / 400));
        pen.drawImage(label, -300, -150, 600, 300);
    }, FRAME_MS);
    return stream;
}

// An SOS still photographs with the browser's own camera.
const isPairing = () => /add-device|change-wifi/.test(location.pathname);
const { mediaDevices } = navigator;
const openRealCamera = mediaDevices.getUserMedia.bind(mediaDevices);
mediaDevices.getUserMedia = (wanted) =>
    wanted.video && labelInView && isPairing() ? filmLabel(labelInView) : openRealCamera(wanted);
