export { default } from '../../../features/contacts/components/ContactsScreen.jsx';
