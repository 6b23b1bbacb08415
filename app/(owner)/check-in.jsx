export { default } from '../../features/sos/components/checkIn/CheckInScreen.jsx';
