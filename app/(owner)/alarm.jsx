export { default } from '../../features/incidents/components/AlarmScreen.jsx';
