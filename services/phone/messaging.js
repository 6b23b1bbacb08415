import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { sendSMSAsync } from 'expo-sms';
import { Share } from 'react-native';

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

export const composer = {
    /** Opens the phone's messaging app with a text ready. Android cannot say whether it then went, so this never does. */
    open: async (numbers, body) => void (await sendSMSAsync(numbers, body)),
};

export const shareText = (message) => Share.share({ message });
