import { useSelector } from 'react-redux';

import SafetyPinOffer from '../../../components/safetyPin/SafetyPinOffer.jsx';
import { selectDevices } from '../slice.js';

/** The last step of adding the first device, when there is first something to steal. Done skips it. */
export default function FirstDeviceStep({ unsaved }) {
    const isFirst = useSelector((state) => selectDevices(state).length === (unsaved ? 0 : 1));
    return isFirst && <SafetyPinOffer title="Last step, if you like: a safety PIN" />;
}
