export { default } from '../features/account/components/SignInScreen.jsx';
