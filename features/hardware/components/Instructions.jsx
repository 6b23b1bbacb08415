import AddressRow from './AddressRow.jsx';
import Card from '../../../components/Card.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';

/** The steps, and the one showing of a secret `address`. */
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
