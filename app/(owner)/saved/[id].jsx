export { default } from '../../../features/media/components/SavedItemScreen.jsx';
