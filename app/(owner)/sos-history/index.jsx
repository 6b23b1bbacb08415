export { default } from '../../../features/sos/components/SosHistoryScreen.jsx';
