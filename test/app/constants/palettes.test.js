import { PICTURE_SHADE } from '../../../components/video/OnPicture.jsx';
import { PALETTES, TONES } from '../../../constants/theme.js';

const WHITE = [255, 255, 255];
const INKS = ['ink', ...Object.values(TONES).map(({ ink }) => ink)];
const GROUNDS = ['page', 'card', 'sheet', ...Object.values(TONES).map(({ tint }) => tint)];
const FILLS = ['accentFill', 'accentFillEnd', 'alarmFill'];

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const blend = (top, opacity, under) => under.map((value, index) => value + (top[index] - value) * opacity);

function luminance(colour) {
    const linear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    const [red, green, blue] = colour.map((value) => linear(value / 255));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
    const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

const weakOn = (ground, palette, names = INKS) => names.filter((name) => contrast(channels(palette[name]), ground) < 7);

test('the measure agrees with WCAG on the lightest grey that reaches 7:1 on white', () => {
    expect(weakOn(WHITE, { passes: '#595959', fails: '#5A5A5A' }, ['passes', 'fails'])).toEqual(['fails']);
});

// axe-core cannot judge text over a gradient or a picture, so those are worked out here at their worst.
describe.each(Object.values(PALETTES))('text in the $scheme theme reaches 7:1', (palette) => {
    test.each([...new Set(GROUNDS)])('on %s', (ground) => {
        expect(weakOn(channels(palette[ground]), palette)).toEqual([]);
    });

    test('at the centre of the glow', () => {
        const glow = blend(channels(palette.glow), palette.glowOpacity, channels(palette.page));
        expect(weakOn(glow, palette)).toEqual([]);
    });

    test('on filled buttons and screens', () => {
        expect(weakOn(channels(palette.onFill), palette, FILLS)).toEqual([]);
    });
});

test('text on the shade over a white picture reaches 7:1', () => {
    const shade = channels(PICTURE_SHADE);
    expect(weakOn(blend(shade, shade[3] / 255, WHITE), PALETTES.dark)).toEqual([]);
});
