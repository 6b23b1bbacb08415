export { default } from '../../features/phones/components/PhonesScreen.jsx';
