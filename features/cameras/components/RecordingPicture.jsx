import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

// A picture that is only scrolled or dragged past is never fetched.
const SETTLE_MS = 150;

/** The camera's picture at the time `at`, filling its parent. */
export default function RecordingPicture({ feed: { camera, view }, at }) {
    const [uri, setUri] = useState(null);
    useEffect(() => {
        const timer = setTimeout(() => camera.snapshotUrl(view, at).then(setUri, () => setUri(null)), SETTLE_MS);
        return () => clearTimeout(timer);
    }, [camera, view, at]);
    return uri && <Image aria-hidden source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />;
}
