import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { usePalette } from '../hooks/usePalette.js';

export const ICON_FONT = MaterialCommunityIcons.font;

export default function Icon({ name, size = 22, ink = 'ink', style }) {
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[ink]} style={style} />;
}
