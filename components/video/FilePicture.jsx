import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useFileUri } from '../../hooks/useFileUri.js';

/** One of the app's own pictures, filling its parent. Without a `label` it is decoration. */
export default function FilePicture({ path, label = '', ...image }) {
    const uri = useFileUri(path);
    if (!uri) return null;
    return (
        <Image
            source={{ uri }}
            aria-hidden={!label}
            accessibilityLabel={label}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
            {...image}
        />
    );
}
