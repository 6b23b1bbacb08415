import { sendSMSAsync } from 'expo-sms';

export const composer = {
    /** Opens the phone's messaging app with a text ready. Android cannot say whether it then went, so this never does. */
    open: async (numbers, body) => void (await sendSMSAsync(numbers, body)),
};
