export { default } from '../../../features/cameras/components/events/EventScreen.jsx';
