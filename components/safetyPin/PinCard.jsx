import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/metrics.js';
import Card from '../Card.jsx';
import Text from '../Text.jsx';

/** Heads a screen that asks for a PIN. `children` are its field, and the `note` goes under the card. */
export default function PinCard({ title, text, note, children }) {
    // Under the SOS screen, the field would raise the keyboard over it.
    const inFront = useIsFocused();
    return (
        <>
            <Card style={styles.card}>
                <View style={styles.words}>
                    <Text variant="title" level={2} centred>
                        {title}
                    </Text>
                    <Text ink="inkSoft" centred>
                        {text}
                    </Text>
                </View>
                {inFront && children}
            </Card>
            <Text variant="small" ink="inkSoft" centred>
                {note}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg, paddingVertical: SPACE.gutter }, words: { gap: SPACE.sm } });
