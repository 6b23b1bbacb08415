export { default } from '../../../features/sos/components/PastSosScreen.jsx';
