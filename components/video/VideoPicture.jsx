import { VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

export default function VideoPicture(view) {
    return (
        // Android's default surface ignores zoom and round corners.
        <VideoView
            surfaceType="textureView"
            contentFit="contain"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            playsInline
            style={styles.video}
            {...view}
        />
    );
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
