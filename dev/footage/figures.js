import { line, oval, place, rect, repeat, SHADE, shape, swing } from './drawing.js';

// Each figure stands on the origin.

export const SKIN = '#6b4229';

export const palm = (t) =>
    line('M0 0Q10-70 2-150', '#77593a', 9) +
    repeat(9, (frond) =>
        place(
            { x: 2, y: -150, turn: frond * 32 - 218 + 3 * swing(t, 2) },
            shape('M0 0Q36-20 74 6Q36 0 0 0', frond % 2 ? '#2f6b35' : '#428541'),
        ),
    );

export const house = (wall, roof) =>
    rect(-80, -100, 160, 100, wall) +
    rect(-80, -100, 160, 8, SHADE) +
    shape('M-94-100L-56-136H56L94-100Z', roof) +
    repeat(6, (pane) => rect(-62 + (pane % 3) * 48, pane < 3 ? -84 : -42, 28, 24, '#37505f', 2));

export const shrub = () =>
    oval(4, 0, 24, 5, SHADE) +
    shape('M-17-26H17L12 0H-12Z', '#a9552f') +
    oval(0, -46, 27, 24, '#2f6b35') +
    repeat(7, (bloom) => oval(19 * Math.cos(bloom * 2.4), -47 + 15 * Math.sin(bloom * 1.7), 4, 4, '#d6479a'));

export const keke = () =>
    shape('M-48-12V-62Q-48-72-36-72H24L46-36V-12Z', '#f2b90d') +
    rect(-50, -76, 78, 9, '#23252b', 4) +
    shape('M-38-62H-8V-34H-38ZM0-62H21L35-38H0Z', '#33414b') +
    repeat(2, (wheel) => oval(wheel * 66 - 30, -10, 11, 11, '#1b1c20') + oval(wheel * 66 - 30, -10, 4, 4, '#aaa'));

export const danfoFromBehind = () =>
    oval(0, 0, 54, 6, SHADE) +
    repeat(2, (wheel) => rect(wheel * 62 - 39, -16, 16, 16, '#1b1c20', 3)) +
    rect(-44, -92, 88, 80, '#f2b90d', 11) +
    rect(-35, -83, 70, 28, '#33414b', 5) +
    line('M-43-48H43M-43-41H43', '#1b1c20', 3) +
    repeat(2, (lamp) => rect(lamp * 70 - 40, -34, 10, 12, '#b8391f', 2)) +
    rect(-13, -31, 26, 9, '#f4f4f4') +
    rect(-46, -18, 92, 7, '#2b2d33', 3);

export function walker(stride, cloth) {
    const limb = (y, turn, length, colour) => place({ y, turn }, line(`M0 0V${length}`, colour, 9));
    return (
        oval(4, 0, 24, 5, SHADE) +
        limb(-50, 22 * stride, 47, '#232a3d') +
        limb(-50, -22 * stride, 47, '#303a55') +
        rect(-14, -102, 28, 62, cloth, 10) +
        limb(-92, 24 * stride, 38, SKIN) +
        oval(1, -114, 10, 12, SKIN) +
        rect(-9, -130, 20, 11, '#efe6d2', 3)
    );
}

export const bust = (cloth, hat, nod) =>
    rect(-13, -135, 26, 34, '#59361f') +
    shape('M-72 0V-70Q-70-108-20-113Q0-92 20-113Q70-108 72-70V0Z', cloth) +
    line('M-28-108Q0-76 28-108', '#f0d58a', 4) +
    place(
        { y: -128, turn: nod },
        oval(0, -28, 29, 35, SKIN),
        shape('M-31-42L-33-70Q0-88 36-74L31-42Q0-54-31-42', hat),
        repeat(2, (eye) => oval(eye * 22 - 11, -31, 5, 3, '#f4efe6') + oval(eye * 22 - 11, -31, 2.4, 2.8, '#1c120b')),
        line('M-4-18Q0-15 4-18M-9-8Q0-2 9-8', '#3c2213', 2.4),
    );
