export { default } from '../../features/detectors/components/AlarmScreen.jsx';
