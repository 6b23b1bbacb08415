import InstallerSteps, { messageOf, SendButton } from './InstallerSteps.jsx';
import Card from '../../../components/Card.jsx';
import IconButton from '../../../components/IconButton.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { useCopy } from '../../../hooks/useCopy.js';

/** What `LeaveDialog` asks before a secret address goes off the screen for good. */
export const LEAVING_ADDRESS = {
    title: 'Have you copied the address?',
    text: 'It will not be shown again. If you lose it, get a new one in Device settings.',
};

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

function setUpMessage({ installerSteps }, address, device) {
    if (!installerSteps) return address;
    const tracker = device?.traccar ? `tracker ${device.traccar.uniqueId}` : 'tracker';
    return `${messageOf(`Please connect my ${tracker} to the Maigadi app.`, installerSteps)}\nSecret address: ${address}`;
}

/** The steps for setting a device up, with its secret `address`, which is shown only this once. */
export default function Instructions({ guide, address, device, heard }) {
    const { steps, installerSteps, sendTitle, addresses, warning } = guide;
    const title = `${addresses.length > 1 ? 'These addresses are' : 'This address is'} shown only once`;
    return (
        <>
            <Card>
                <NumberedSteps steps={steps} />
                {sendTitle && !heard && <SendButton title={sendTitle} message={setUpMessage(guide, address, device)} />}
            </Card>
            {installerSteps && <InstallerSteps steps={installerSteps} />}
            <Notice tone="accent" icon="key-outline" title={title} text={warning} />
            <RowGroup>
                {addresses.map(({ label, tail }) => (
                    <AddressRow key={label} label={label} address={address + tail} />
                ))}
            </RowGroup>
        </>
    );
}
