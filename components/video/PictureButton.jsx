import { StyleSheet } from 'react-native';

import { PICTURE_SHADE } from './OnPicture.jsx';
import IconButton from '../IconButton.jsx';

export default function PictureButton({ style, ...button }) {
    return <IconButton style={[styles.button, style]} {...button} />;
}

const styles = StyleSheet.create({ button: { backgroundColor: PICTURE_SHADE } });
