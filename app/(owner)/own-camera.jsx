export { default } from '../../features/cameras/components/recorder/OwnCameraScreen.jsx';
