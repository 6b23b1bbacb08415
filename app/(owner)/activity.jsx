export { default } from '../../features/notifications/components/ActivityScreen.jsx';
