import { renderSVG } from 'uqr';

import { DEVICE_KINDS } from '../../functions/shared/devices.js';

/** The sticker on a simulated device, as SVG. It shows nothing that a caller of the workbench typed. */
export function drawLabel({ kind, pairingCode, wifi, labelText }) {
    const qrCode = renderSVG(labelText, { ecc: 'M', border: 4 });
    const line = (y, size, words, style = '') => `<text x="180" y="${y}" font-size="${size}" ${style}>${words}</text>`;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="180" viewBox="0 0 360 180">
        <rect width="360" height="180" rx="14" fill="#fff"/>
        <svg x="6" y="6" width="168" height="168" shape-rendering="crispEdges">${qrCode}</svg>
        <g font-family="sans-serif" fill="#13132a">
            ${line(44, 24, 'Maigadi', 'font-weight="700"')}
            ${line(68, 16, DEVICE_KINDS[kind].label)}
            ${line(104, 12, 'Pairing code')}
            ${line(126, 19, pairingCode, 'font-family="monospace" font-weight="700"')}
            ${line(156, 13, wifi?.name ?? (kind === 'bridge' ? 'Plugs into the router' : 'Works with a SIM'))}
        </g>
    </svg>`;
}
