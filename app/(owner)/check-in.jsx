export { default } from '../../features/sos/components/CheckInScreen.jsx';
