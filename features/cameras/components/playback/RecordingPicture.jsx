import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { logFailure } from '../../../../services/log.js';

// A picture that is only scrolled or dragged past is never fetched.
const SETTLE_MS = 150;
// An image does not say how large it was, so the data meter takes this for each.
const TYPICAL_BYTES = 35e3;

/** The camera's picture at the time `at`, filling its parent. */
export default function RecordingPicture({ feed: { device, camera, view }, at }) {
    const [source, setSource] = useState(null);
    useEffect(() => {
        const find = () => camera.thumbnail(view, at).catch(logFailure('finding a recording’s picture', null));
        const timer = setTimeout(() => find().then(setSource), SETTLE_MS);
        return () => clearTimeout(timer);
    }, [camera, view, at]);
    if (!source) return null;
    const { onFetched, ...address } = source;
    return (
        <Image
            aria-hidden
            source={{ ...address, cacheKey: `${device.id}:${view}:${at}` }}
            onLoad={({ cacheType }) => cacheType === 'none' && onFetched(TYPICAL_BYTES)}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
        />
    );
}
