import { Contact, requestPermissionsAsync } from 'expo-contacts';

export const addressBook = {
    allow: async () => (await requestPermissionsAsync()).granted,

    /** Opens the phone's own picker, and reads only the card that is chosen. Null when none is. */
    async pick() {
        const card = await Contact.presentPicker();
        if (!card) return null;
        const [name, phones] = await Promise.all([card.getFullName(), card.getPhones()]);
        return { name, numbers: phones.map(({ label, number }) => ({ label, number })) };
    },
};
