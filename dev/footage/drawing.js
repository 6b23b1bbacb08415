export const LOOP_SEC = 8;

// Sound and picture share one time scale, at which the loop holds a whole number of frames of each.
export const TICKS_PER_SEC = 16000;

export const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Swings between -1 and 1, `times` in each loop. `t` runs from 0 to 1 through the loop. */
export const swing = (t, times) => Math.sin(2 * Math.PI * t * times);

export const rect = (x, y, width, height, fill, radius = 0) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x, y, rx, ry, fill) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path, colour, width) =>
    `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;

export const place = ({ x = 0, y = 0, turn = 0, scale = 1 }, ...parts) =>
    `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${parts.join('')}</g>`;

export const SKY = 'url(#sky)';
export const SHADE = '#00000030';

export const picture = (width, height, ...parts) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <linearGradient id="sky" x2="0" y2="1">
            <stop stop-color="#5c9bd0"/><stop offset="1" stop-color="#f1dfc0"/>
        </linearGradient>${parts.join('')}
    </svg>`;
