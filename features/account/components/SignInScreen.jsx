import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import CodeStep from './CodeStep.jsx';
import PhoneStep from './PhoneStep.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { requestCodeSchema } from '../../../functions/shared/account.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { requestCode } from '../services/signIn.js';

function BrandMark({ size }) {
    const shape = { width: size, height: size, borderRadius: size * 0.28 };
    return <Image source={require('../../../assets/icon.png')} accessibilityLabel="" style={shape} />;
}

export default function SignInScreen() {
    const [attempt, setAttempt] = useState(null);
    const form = useSchemaForm({
        schema: requestCodeSchema,
        defaultValues: { phone: '' },
        save: async ({ phone }) => setAttempt(await requestCode(phone)),
    });

    return (
        <Screen>
            <View style={styles.column}>
                <View style={styles.brand}>
                    <BrandMark size={52} />
                    <Text variant="title">Maigadi</Text>
                </View>
                {attempt ? (
                    <CodeStep key={attempt.resendAt} attempt={attempt} onAttempt={setAttempt} />
                ) : (
                    <PhoneStep form={form} />
                )}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    column: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 420,
        alignSelf: 'center',
        justifyContent: 'center',
        gap: SPACE.gutter,
        paddingVertical: SPACE.gutter,
    },
    brand: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.md },
});
