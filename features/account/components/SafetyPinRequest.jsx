import { useDispatch, useSelector } from 'react-redux';

import SafetyPinOffer from '../../../components/safetyPin/SafetyPinOffer.jsx';
import { selectProfile } from '../../../services/session.js';
import { selectOwnDevices } from '../../devices/slice.js';
import { selectAlarms } from '../../incidents/selectors.js';
import { pinDeclined, selectPinDeclined } from '../slice.js';

function selectIsTimeToAsk(state) {
    const inEmergency = selectProfile(state)?.activeSosId || selectAlarms(state).length > 0;
    return !selectPinDeclined(state) && !inEmergency && selectOwnDevices(state).length > 0;
}

/** Home's one request to an account that has devices and no safety PIN. The protection list goes on saying so. */
export default function SafetyPinRequest() {
    const dispatch = useDispatch();
    if (!useSelector(selectIsTimeToAsk)) return null;
    return <SafetyPinOffer title="Protect your devices with a safety PIN" onDecline={() => dispatch(pinDeclined())} />;
}
