import { Image } from 'expo-image';

export default function BrandMark({ size }) {
    const shape = { width: size, height: size, borderRadius: size * 0.28 };
    return <Image source={require('../assets/icon.png')} accessibilityLabel="" style={shape} />;
}
