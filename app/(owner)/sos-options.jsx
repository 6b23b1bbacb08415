export { default } from '../../features/sos/components/options/SosOptionsScreen.jsx';
