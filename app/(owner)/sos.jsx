export { default } from '../../features/sos/components/session/SosScreen.jsx';
