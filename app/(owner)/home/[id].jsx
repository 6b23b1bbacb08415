export { default } from '../../../features/homes/components/HomeDetails.jsx';
