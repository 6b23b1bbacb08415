import AddressRow from './AddressRow.jsx';
import Card from '../../../components/Card.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Text from '../../../components/Text.jsx';
import { GUIDES } from '../guides.js';

/** The steps, and the one showing of a secret `address`. */
export default function Connect({ hardware, address }) {
    const { steps, addresses, care } = GUIDES[hardware];
    return (
        <>
            <Card>
                <NumberedSteps steps={steps} />
            </Card>
            <Section title="Shown only once">
                <RowGroup>
                    {addresses.map(({ label, tail }) => (
                        <AddressRow key={label} label={label} address={address + tail} />
                    ))}
                </RowGroup>
                <Text variant="small" ink="inkSoft">
                    {care} Whoever has it can report as this device. Device settings can replace it.
                </Text>
            </Section>
        </>
    );
}
