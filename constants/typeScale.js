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
