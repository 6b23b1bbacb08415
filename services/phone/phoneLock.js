import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const KINDS = { [SecurityLevel.NONE]: 'none', [SecurityLevel.SECRET]: 'passcode' };

export const phoneLock = {
    /** "none", "passcode" or "biometric". */
    kind: async () => KINDS[await getEnrolledLevelAsync()] ?? 'biometric',

    async unlock(promptMessage, { biometricOnly }) {
        const options = { promptMessage, cancelLabel: 'Cancel', disableDeviceFallback: biometricOnly };
        return (await authenticateAsync(options)).success;
    },
};
