export { default } from '../../features/account/components/PrivacyScreen.jsx';
