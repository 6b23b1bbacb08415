import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

// A picture that is only scrolled or dragged past is never fetched.
const SETTLE_MS = 150;

/** The camera's picture at the time `at`, filling its parent. */
export default function RecordingPicture({ feed: { camera, view }, at }) {
    const [source, setSource] = useState(null);
    useEffect(() => {
        if (!camera.can.thumbnail) return;
        const timer = setTimeout(() => camera.thumbnail(view, at).then(setSource, () => setSource(null)), SETTLE_MS);
        return () => clearTimeout(timer);
    }, [camera, view, at]);
    return source && <Image aria-hidden source={source} cachePolicy="memory" style={StyleSheet.absoluteFill} />;
}
