export { default } from '../../../features/locks/components/LockScreen.jsx';
