import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export const location = {
    async current() {
        await requestForegroundPermissionsAsync();
        const { coords, timestamp } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
        return { lat: coords.latitude, lng: coords.longitude, at: Math.round(timestamp) };
    },
};
