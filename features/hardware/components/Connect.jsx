import AddressRow from './AddressRow.jsx';
import Card from '../../../components/Card.jsx';
import Notice from '../../../components/Notice.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import { GUIDES } from '../guides.js';

/** The steps, and the one showing of a secret `address`. */
export default function Connect({ hardware, address }) {
    const { steps, addresses } = GUIDES[hardware];
    return (
        <>
            <Card>
                <NumberedSteps steps={steps} />
            </Card>
            <RowGroup>
                {addresses.map(({ label, tail }) => (
                    <AddressRow key={label} label={label} address={address + tail} />
                ))}
            </RowGroup>
            <Notice
                tone="accent"
                icon="key-outline"
                title="Shown only once"
                text="Keep it out of chats: whoever has it can report as this device. Device settings can replace it."
            />
        </>
    );
}
