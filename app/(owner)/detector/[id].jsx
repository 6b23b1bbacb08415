export { default } from '../../../features/detectors/components/DetectorScreen.jsx';
