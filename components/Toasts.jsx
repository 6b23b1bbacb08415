import { StyleSheet } from 'react-native';
import { ToastProvider } from 'react-native-toast-notifications';

import Notice from './Notice.jsx';
import { SOS_CIRCLE_PX, SPACE } from '../constants/metrics.js';
import { usePalette } from '../hooks/usePalette.js';

const SHOWN_MS = 4000;

export default function Toasts({ children }) {
    const { outline } = usePalette();
    const draw = ({ type, message }) => (
        <Notice tone={type} text={message} style={[styles.toast, { borderColor: outline }]} />
    );
    return (
        <ToastProvider duration={SHOWN_MS} offsetBottom={2 * SOS_CIRCLE_PX + SPACE.lg} renderToast={draw}>
            {children}
        </ToastProvider>
    );
}

const styles = StyleSheet.create({ toast: { width: '90%', maxWidth: 420, marginTop: SPACE.sm, borderWidth: 1 } });
