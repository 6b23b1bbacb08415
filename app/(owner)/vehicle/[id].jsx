export { default } from '../../../features/vehicles/components/VehicleScreen.jsx';
