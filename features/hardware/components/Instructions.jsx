import Card from '../../../components/Card.jsx';
import IconButton from '../../../components/IconButton.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { useCopy } from '../../../hooks/useCopy.js';

/** What `LeaveDialog` asks before a secret address goes off the screen for good. */
export const LEAVING_ADDRESS = { title: 'Have you copied the address?', text: 'It will not be shown again.' };

function AddressRow({ label, address }) {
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

/** The steps for setting a device up, with its secret `address`, which is shown only this once. */
export default function Instructions({ guide: { steps, addresses, care }, address }) {
    return (
        <>
            <Card>
                <NumberedSteps steps={steps} />
            </Card>
            <Notice tone="accent" icon="key-outline" title="Secret, and shown only once" text={care} />
            <RowGroup>
                {addresses.map(({ label, tail }) => (
                    <AddressRow key={label} label={label} address={address + tail} />
                ))}
            </RowGroup>
        </>
    );
}
