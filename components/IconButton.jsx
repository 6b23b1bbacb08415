import { StyleSheet } from 'react-native';

import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import { RADIUS, TOUCH_PX } from '../constants/theme.js';
import { usePalette } from '../hooks/usePalette.js';

export default function IconButton({ icon, ink, style, children, ...rest }) {
    const palette = usePalette();
    return (
        <Tappable
            style={[styles.button, { backgroundColor: palette.card, borderColor: palette.hairline }, style]}
            {...rest}
        >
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
        borderWidth: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
