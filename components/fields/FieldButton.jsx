import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/metrics.js';
import IconButton from '../IconButton.jsx';

/** A button for the `end` of a field's capsule. */
export default function FieldButton(props) {
    return <IconButton ink="accent" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { borderWidth: 0, marginRight: -SPACE.lg } });
