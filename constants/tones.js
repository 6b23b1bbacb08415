/** A tone names the palette's ink and ground for one meaning. */
export const TONES = {
    neutral: { ink: 'inkSoft', tint: 'raised', icon: 'information-outline' },
    accent: { ink: 'accent', tint: 'accentTint', icon: 'information-outline' },
    safe: { ink: 'safe', tint: 'raised', icon: 'check-circle-outline' },
    live: { ink: 'live', tint: 'raised', icon: 'access-point' },
    caution: { ink: 'caution', tint: 'cautionTint', icon: 'alert-outline' },
    alarm: { ink: 'alarmInk', tint: 'alarmTint', icon: 'alarm-light-outline' },
};
