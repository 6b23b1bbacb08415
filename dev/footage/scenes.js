import { line, oval, picture, place, rect, repeat, shape, SKY, swing } from './drawing.js';
import { bust, danfoFromBehind, house, keke, palm, shrub, SKIN, walker } from './figures.js';

const wall = (x) =>
    rect(x, 222, 330, 110, '#e3cfa6') +
    rect(x, 214, 330, 10, '#8c4a32') +
    rect(x, 310, 330, 22, '#b08d63') +
    line(`M${x} 206h330M${x} 198h330${repeat(7, (post) => `M${x + 15 + post * 50} 214v-20`)}`, '#555', 1.2);

const pillar = (x) =>
    rect(x, 190, 36, 146, '#efdfbd') + rect(x - 5, 182, 46, 11, '#8c4a32') + oval(x + 18, 171, 11, 11, '#fff8e1');

/** Wider and taller than the camera's picture, which is cut from it wherever the camera points. */
export const gate = (t) =>
    picture(
        960,
        540,
        rect(0, 0, 960, 280, SKY),
        repeat(3, (cloud) => oval(150 + cloud * 330, 44 + (cloud % 2) * 22, 76, 13, '#ffffff70')),
        place({ x: 90, y: 262, scale: 1.2 }, house('#f1e7d4', '#3f6480')),
        place({ x: 490, y: 268 }, house('#e9c9a0', '#93402b')),
        place({ x: 880, y: 262, scale: 1.15 }, house('#d9e2d0', '#5d4636')),
        place({ x: 240, y: 290 }, palm(t)),
        place({ x: 722, y: 300, scale: 1.1 }, palm(t + 0.2)),
        rect(0, 266, 960, 66, '#b9784a'),
        rect(0, 282, 960, 36, '#6c6a69'),
        place({ x: 900 - 900 * t, y: 312, scale: 0.85 }, place({ scale: '-1 1' }, keke())),
        rect(0, 330, 960, 210, '#b7ab9c'),
        repeat(19, (joint) => line(`M${joint * 60 - 60} 332L${joint * 130 - 690} 540`, '#a09484', 1.5)),
        repeat(6, (course) => line(`M0 ${346 + course * 14 + course * course * 4}H960`, '#a09484', 1.5)),
        wall(0) + wall(630),
        repeat(18, (bar) => line(`M${352 + bar * 15} 328V${212 - 20 * Math.sin((bar / 17) * Math.PI)}`, '#20242c', 3)),
        line('M346 228H614M346 326H614M480 196V328', '#20242c', 6),
        oval(480, 272, 9, 9, '#d4a437') + pillar(312) + pillar(612),
        repeat(4, (pot) => place({ x: [70, 262, 700, 776][pot], y: 352 }, shrub())),
        rect(846, 250, 84, 112, '#23262c', 16) + line('M848 286h80M848 322h80', '#3b3f48', 4),
        place({ x: 1040 * t - 40, y: 424 - 2 * Math.abs(swing(t, 9)) }, walker(swing(t, 9), '#2b7a8c')),
    );

export const porch = (t) =>
    picture(
        640,
        360,
        rect(0, 0, 640, 200, SKY),
        place({ x: 170, y: 220 }, palm(t)),
        place({ x: 470, y: 190, scale: 0.8 }, house('#e9c9a0', '#93402b')),
        rect(0, 160, 640, 60, '#e3cfa6') + rect(0, 155, 640, 7, '#8c4a32'),
        rect(0, 218, 640, 70, '#b7ab9c') + rect(0, 280, 640, 80, '#9a5a3c'),
        repeat(9, (joint) => line(`M${joint * 80} 281L${joint * 120 - 160} 360`, '#7f472e', 2)),
        rect(34, 0, 44, 296, '#f3ead8') + rect(562, 0, 44, 296, '#f3ead8') + rect(0, 0, 640, 24, '#5d4636'),
        place({ x: 124, y: 312, scale: 1.4 }, shrub()),
        place(
            { x: 320 + 6 * swing(t, 1), y: 366, scale: 1.3 },
            place(
                { x: 86, y: -52, turn: 16 + 14 * swing(t, 8) },
                line('M0 0V-72', SKIN, 19),
                oval(0, -84, 13, 17, SKIN),
            ),
            line('M56-84L86-50', '#c2571f', 30),
            bust('#c2571f', '#6d2f9c', 4 * swing(t, 2)),
        ),
    );

/** `count` things that come from the horizon and pass the car, the farthest drawn first. */
function passing(t, count, draw) {
    const things = Array.from({ length: count }, (_, index) => ({ index, near: (index / count + t) % 1 }));
    return things
        .sort((one, other) => one.near - other.near)
        .map(({ index, near }) => place({ x: 320, y: 170, scale: 0.45 / (6.2 - 6 * near) }, draw(index)))
        .join('');
}

function roadside(t, index) {
    const side = index % 2 ? 1 : -1;
    if (index % 3) return place({ x: side * 420, y: 150, scale: 3 }, palm(t));
    return place({ x: side * 760, y: 150, scale: 3 }, house(side > 0 ? '#e9c9a0' : '#f1e7d4', '#93402b'));
}

export const front = (t) =>
    picture(
        640,
        360,
        rect(0, 0, 640, 172, SKY),
        shape('M0 172V150Q70 120 150 156Q380 170 440 150Q470 84 530 104Q566 120 580 154L640 148V172Z', '#93a0a0'),
        rect(0, 170, 640, 190, '#7c9150'),
        shape('M320 170L820 360H-180Z', '#b9784a') + shape('M320 170L690 360H-50Z', '#5b5b5f'),
        passing(t * 3, 8, () => shape('M-52 130h8L-58 175h-12Z', '#f1efe6')),
        passing(t, 12, (index) => roadside(t, index)),
        place({ x: 352 + 6 * swing(t, 1), y: 244, scale: 0.92 + 0.05 * swing(t, 1) }, danfoFromBehind()),
        shape('M0 360V344Q320 292 640 344V360Z', '#aeb6c0') + shape('M0 360V354Q320 326 640 354V360Z', '#17181d'),
    );

export const cabin = (t) =>
    picture(
        640,
        360,
        rect(0, 0, 640, 150, SKY) + rect(0, 130, 640, 230, '#7c9150'),
        shape('M320 128L440 180H200Z', '#5b5b5f'),
        place(
            { y: -42 },
            passing(1 - t, 12, (index) => roadside(t, index)),
        ),
        `<path fill="#3a3a42" fill-rule="evenodd"
            d="M0 0H640V360H0ZM204 66H436L462 156H178ZM0 34L140 68L124 170L0 214ZM640 34L500 68L516 170L640 214Z"/>`,
        shape('M0 0H640V16L480 54H160L0 16Z', '#a8a398') + rect(296, 18, 48, 14, '#e8e4d8', 6),
        rect(150, 164, 340, 150, '#57535a', 22),
        place({ x: 316, y: 290 + swing(t, 12), scale: 0.68 }, bust('#d9a21b', '#b3306e', 6 * swing(t, 1))),
        repeat(
            2,
            (seat) =>
                rect(132 + seat * 286, 112, 90, 66, '#222228', 22) +
                rect(88 + seat * 286, 184, 178, 200, '#27272e', 40),
        ),
        place(
            { x: 462, y: 350 + 1.5 * swing(t, 12), scale: 1.15 },
            bust('#2b7a8c', '#e8dfc9', 3 * swing(t, 2)),
            line('M50-102L-46 0', '#15151a', 12),
        ),
        place(
            { x: 462, y: 400, turn: 7 * swing(t, 1) },
            line('M-104 0A104 104 0 0 1 104 0', '#101014', 18),
            oval(-72, -76, 17, 14, SKIN) + oval(72, -76, 17, 14, SKIN),
        ),
    );
