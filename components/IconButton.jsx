import { StyleSheet } from 'react-native';

import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import { RADIUS, TOUCH_PX } from '../constants/theme.js';
import { usePalette } from '../hooks/usePalette.js';

/** A `bare` one has no disc behind its icon. */
export default function IconButton({ icon, ink, bare, style, children, ...rest }) {
    const palette = usePalette();
    const disc = { backgroundColor: palette.card, borderColor: palette.hairline, borderWidth: 1 };
    return (
        <Tappable style={[styles.button, !bare && disc, style]} {...rest}>
            <Icon name={icon} size={24} ink={ink} />
            {children}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_PX,
        height: TOUCH_PX,
        borderRadius: RADIUS.capsule,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
