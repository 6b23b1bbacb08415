export { default } from '../../../features/incidents/components/IncidentScreen.jsx';
