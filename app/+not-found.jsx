import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';

import { selectUid } from '../services/session.js';

export default function NotFound() {
    return <Redirect href={useSelector(selectUid) ? '/' : '/sign-in'} />;
}
