import { StyleSheet, View } from 'react-native';

import Text from './Text.jsx';
import { SPACE } from '../constants/theme.js';

export default function NumberedSteps({ steps }) {
    return steps.map((step, index) => (
        <View key={step} style={styles.step}>
            <Text variant="strong" ink="accent" style={styles.number}>
                {index + 1}
            </Text>
            <Text style={styles.words}>{step}</Text>
        </View>
    ));
}

const styles = StyleSheet.create({
    step: { flexDirection: 'row', gap: SPACE.md },
    number: { minWidth: SPACE.md },
    words: { flex: 1 },
});
