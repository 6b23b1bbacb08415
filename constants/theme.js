/** Every text colour reaches 7:1 on every ground of its own palette. Red is for alarms and SOS only. */
export const PALETTES = {
    dark: {
        scheme: 'dark',
        page: '#09091A',
        card: '#13132A',
        sheet: '#0F1028',
        raised: '#1E1F35',
        accentTint: '#2A1B4D',
        safeTint: '#0E2A22',
        cautionTint: '#33260F',
        alarmTint: '#3A1119',
        ink: '#EDEDF5',
        inkSoft: '#B4BAD6',
        accent: '#D0B2F5',
        live: '#5AD2D4',
        safe: '#5CDB95',
        safeDot: '#5CDB95',
        caution: '#FFC14D',
        alarmInk: '#FFA39C',
        accentFill: '#602FBE',
        accentFillEnd: '#7B2FBE',
        alarmFill: '#B00F1A',
        onFill: '#FFFFFF',
        alarmRing: '#FF6B63',
        outline: '#7C80A3',
        hairline: '#2A2B45',
        glow: '#7B2FBE',
        glowOpacity: 0.36,
        scrim: 'rgba(3, 3, 12, 0.72)',
    },
    light: {
        scheme: 'light',
        page: '#F5F4FB',
        card: '#FFFFFF',
        sheet: '#FFFFFF',
        raised: '#EAE8F5',
        accentTint: '#EBE0FA',
        safeTint: '#DDF4E6',
        cautionTint: '#FFF0CC',
        alarmTint: '#FFE8E6',
        ink: '#13132A',
        inkSoft: '#3F415C',
        accent: '#52218F',
        live: '#004A50',
        safe: '#094D2A',
        safeDot: '#148A45',
        caution: '#5F3A00',
        alarmInk: '#8A0C14',
        accentFill: '#602FBE',
        accentFillEnd: '#7B2FBE',
        alarmFill: '#B00F1A',
        onFill: '#FFFFFF',
        alarmRing: '#B00F1A',
        outline: '#716F8F',
        hairline: '#D9D7E8',
        glow: '#7B2FBE',
        glowOpacity: 0.1,
        scrim: 'rgba(19, 19, 42, 0.5)',
    },
};

/**
 * A tone names the text colour (`ink`) and the background (`tint`) for one meaning. Some also have a brighter `dot`
 * colour, because a small dot of their ink would look black.
 */
export const TONES = {
    neutral: { ink: 'inkSoft', tint: 'raised', icon: 'information-outline' },
    accent: { ink: 'accent', tint: 'accentTint', icon: 'information-outline' },
    safe: { ink: 'safe', tint: 'safeTint', dot: 'safeDot', icon: 'check-circle-outline' },
    live: { ink: 'live', tint: 'raised', icon: 'access-point' },
    caution: { ink: 'caution', tint: 'cautionTint', icon: 'alert-outline' },
    alarm: { ink: 'alarmInk', tint: 'alarmTint', icon: 'alarm-light-outline' },
};

export const isTrouble = (tone) => tone === 'caution' || tone === 'alarm';

export const FONTS = { display: 'SpaceGrotesk_700Bold', body: 'Inter_400Regular', strong: 'Inter_600SemiBold' };

// Space Grotesk lacks Yoruba, Igbo and Hausa letters, so whatever a user typed is set in an Inter style.
export const TYPE_SCALE = {
    display: { fontFamily: FONTS.display, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
    title: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
    heading: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
    label: { fontFamily: FONTS.display, fontSize: 13, lineHeight: 18, letterSpacing: 1.4, textTransform: 'uppercase' },
    status: { fontFamily: FONTS.strong, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
    name: { fontFamily: FONTS.strong, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
    strong: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 23 },
    body: { fontFamily: FONTS.body, fontSize: 16, lineHeight: 23 },
    smallStrong: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 20 },
    small: { fontFamily: FONTS.body, fontSize: 14, lineHeight: 20 },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32 };

export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 28, capsule: 999 };

export const TOUCH_PX = 48;
export const DOCK_HEIGHT_PX = 62;
export const SOS_CIRCLE_PX = 74;
export const SMALL_SOS_PX = 52;
export const DIALOG_WIDTH_PX = 420;
export const READING_WIDTH_PX = 720;
export const GRID_WIDTH_PX = 1080;
export const SLIDE_MS = 300;

/** How far text may grow in a part that never scrolls, so that it leaves room for the part that does. */
export const FIXED_TEXT_SCALE = 1.4;
