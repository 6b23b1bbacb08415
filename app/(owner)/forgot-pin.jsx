export { default } from '../../features/phones/components/ForgotPinScreen.jsx';
