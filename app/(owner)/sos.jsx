export { default } from '../../features/sos/components/SosScreen.jsx';
