export { default } from '../../features/sos/components/SosOptionsScreen.jsx';
