export { default } from '../../features/bridges/components/AddThroughBridgeScreen.jsx';
