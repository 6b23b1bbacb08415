export { default } from '../../features/homes/components/HomesScreen.jsx';
