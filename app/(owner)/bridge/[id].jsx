export { default } from '../../../features/bridges/components/BridgeScreen.jsx';
