import { StyleSheet, View } from 'react-native';

import Text from './Text.jsx';
import { SPACE } from '../constants/theme.js';

export default function Section({ title, children }) {
    return (
        <View style={styles.section}>
            <Text variant="label" ink="inkSoft" level={2}>
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ section: { gap: SPACE.md, marginTop: SPACE.sm } });
