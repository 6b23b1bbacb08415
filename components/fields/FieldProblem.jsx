import { StyleSheet, View } from 'react-native';

import Status from '../states/Status.jsx';

export default function FieldProblem({ words }) {
    if (!words) return null;
    return (
        <View role="alert" aria-live="assertive" style={styles.problem}>
            <Status tone="caution" words={words} />
        </View>
    );
}

const styles = StyleSheet.create({ problem: { maxWidth: '100%' } });
