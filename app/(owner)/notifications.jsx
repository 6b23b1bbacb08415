export { default } from '../../features/notifications/components/NotificationsScreen.jsx';
