export { default } from '../../../features/hardware/components/OwnDeviceScreen.jsx';
