export { default } from '../../../features/sos/components/history/PastSosScreen.jsx';
