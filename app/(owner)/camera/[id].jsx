export { default } from '../../../features/cameras/components/CameraScreen.jsx';
