import IconButton from '../../../components/IconButton.jsx';
import Row from '../../../components/rows/Row.jsx';
import Text from '../../../components/Text.jsx';
import { useCopy } from '../../../hooks/useCopy.js';

export default function AddressRow({ label, address }) {
    const { copy, icon } = useCopy();
    const onPress = () => copy(address, `${label} copied`);
    return (
        <Row title={label} end={<IconButton icon={icon} ink="accent" label={`Copy ${label}`} onPress={onPress} />}>
            <Text variant="small" ink="inkSoft" selectable>
                {address}
            </Text>
        </Row>
    );
}
