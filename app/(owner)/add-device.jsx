export { default } from '../../features/pairing/components/AddDeviceScreen.jsx';
