export const location = {
    async current() {
        const { coords } = await new Promise((resolve, reject) =>
            navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: 0 }),
        );
        return { lat: coords.latitude, lng: coords.longitude, at: Date.now() };
    },
};
