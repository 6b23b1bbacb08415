import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import IconButton from '../IconButton.jsx';
import Status from '../states/Status.jsx';

/** A button for the `end` of a field's capsule. */
export function FieldButton(props) {
    return <IconButton bare ink="accent" style={styles.button} {...props} />;
}

export function FieldProblem({ words }) {
    if (!words) return null;
    return (
        <View role="alert" aria-live="assertive" style={styles.problem}>
            <Status tone="caution" words={words} />
        </View>
    );
}

const styles = StyleSheet.create({
    button: { marginRight: -SPACE.lg },
    problem: { maxWidth: '100%' },
});
