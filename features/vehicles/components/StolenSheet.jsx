import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';

import Field from '../../../components/fields/Field.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Segments from '../../../components/Segments.jsx';
import Text from '../../../components/Text.jsx';
import { displayPhone } from '../../../functions/shared/phone.js';
import { MOST_HOURS_AGO, STOLEN_LINK_DAYS, stolenReportSchema } from '../../../functions/shared/theft.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';

const TAKEN_LABEL = 'When did you last have it?';
const HOURS_AGO = { 0: 'Just now', 1: '1 h ago', 8: '8 h ago', [MOST_HOURS_AGO]: 'Yesterday' };

export function useStolenForm(device) {
    const ownPhone = useSelector((state) => selectProfile(state)?.phone);
    const { plate = '', make = '', colour = '', phone = ownPhone } = device.vehicle.description ?? {};
    return useSheetForm({
        schema: stolenReportSchema,
        valuesOf: () => ({ plate, make, colour, phone: phone ? displayPhone(phone) : '', takenHoursAgo: 1 }),
        async save(values) {
            await callOwner('vehicles.reportStolen', { deviceId: device.id, ...values });
            showToast('The link is ready to send, at the top of this screen');
        },
    });
}

function WhenTaken({ form }) {
    const { value, onChange } = useController({ control: form.control, name: 'takenHoursAgo' }).field;
    return (
        <>
            <Text variant="smallStrong" ink="inkSoft">
                {TAKEN_LABEL} The page shows its trail since then.
            </Text>
            <Segments
                label={TAKEN_LABEL}
                options={HOURS_AGO}
                value={String(value)}
                onChange={(hours) => onChange(Number(hours))}
            />
        </>
    );
}

export default function StolenSheet({ device, form }) {
    return (
        <FormSheet form={form} title="Report stolen">
            <Text ink="inkSoft">
                You get a link to send to the police or anybody else. It shows these details and where the vehicle is,
                never where you are. It works for {STOLEN_LINK_DAYS} days from each time you save. Maigadi does not
                contact the police.
            </Text>
            <Field form={form} name="plate" label="Number plate" autoCapitalize="characters" autoCorrect={false} />
            <Field form={form} name="make" label="Make and model" autoCapitalize="words" />
            <Field form={form} name="colour" label="Colour" />
            <Field form={form} name="phone" label="Number for the police to call" inputMode="tel" />
            {!device.vehicle.theft && <WhenTaken form={form} />}
        </FormSheet>
    );
}
