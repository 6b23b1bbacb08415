export { default } from '../../../features/sos/components/history/SosHistoryScreen.jsx';
