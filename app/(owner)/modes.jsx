export { default } from '../../features/arming/components/ModesScreen.jsx';
