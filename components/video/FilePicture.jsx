import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useFileUri } from '../../hooks/useFileUri.js';

/** Fills its parent with the picture at `path` among the app's files. Without a `label`, a screen reader skips it. */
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
