import { getBatteryLevelAsync } from 'expo-battery';

export const battery = {
    /** Null when the phone does not say. */
    async percent() {
        const level = await getBatteryLevelAsync();
        return level < 0 ? null : Math.round(level * 100);
    },
};
