export { default } from '../../../features/pairing/components/ChangeWifiScreen.jsx';
