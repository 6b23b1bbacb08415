import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button.jsx';
import { SPACE } from '../../../../constants/theme.js';
import { useCramped } from '../../../../hooks/responsiveLayout.js';
import { callEmergency } from '../../../../services/systemApps.js';

/** Call 112, beside the one other thing to do. */
export default function SosFooter({ title, onPress }) {
    const cramped = useCramped();
    return (
        <View style={styles.footer}>
            <Button
                kind="alarm"
                size="large"
                icon={cramped ? null : 'phone'}
                title="Call 112"
                onPress={callEmergency}
                style={styles.half}
            />
            <Button kind="plain" size="large" title={title} onPress={onPress} style={styles.half} />
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', gap: SPACE.md },
    half: { flex: 1, paddingHorizontal: SPACE.md },
});
