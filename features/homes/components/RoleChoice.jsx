import { useSelector } from 'react-redux';

import ChoiceList from '../../../components/rows/ChoiceList.jsx';
import Text from '../../../components/Text.jsx';
import { ROLES } from '../../../functions/shared/homes.js';
import { selectDevicesIn } from '../selectors.js';
import { devicesSeenAs, ROLE_MEANINGS } from '../utils/words.js';

/** Family or Staff, each with the devices of this home that it would see, so that nothing is shared by surprise. */
export default function RoleChoice({ home, value, onChange }) {
    const devices = useSelector((state) => selectDevicesIn(state, home.id));
    const optionFor = (role) => ({
        title: ROLES[role],
        detail: ROLE_MEANINGS[role],
        children: <Text variant="smallStrong">{devicesSeenAs(role, devices)}</Text>,
    });
    const options = { family: optionFor('family'), staff: optionFor('staff') };
    return <ChoiceList label="Role" options={options} value={value} onChange={onChange} />;
}
