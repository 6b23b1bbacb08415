import { StyleSheet, View } from 'react-native';

import VideoFrame from './VideoFrame.jsx';
import Button from '../Button.jsx';

/** A still, `children`, that stands for a video until the user asks for it. It costs no data. */
export default function PosterFrame({ title, onPlay, tags, children }) {
    const cover = (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
            <Button kind="plain" icon="play" title={title} onPress={onPlay} />
        </View>
    );
    return (
        <VideoFrame cover={cover} tags={tags}>
            {children}
        </VideoFrame>
    );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
