export { default } from '../../../features/media/components/MediaScreen.jsx';
