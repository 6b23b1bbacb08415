import Field from '../../../components/fields/Field.jsx';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';

const EXAMPLES = {
    cameras: ['Gate camera', 'Front gate'],
    locks: ['Front door', 'Porch'],
    detectors: ['Cooker', 'Kitchen'],
    sensors: ['Back door', 'Kitchen'],
    vehicles: ['Corolla', 'Ikeja'],
    bridges: ['Home bridge', 'Beside the router'],
};

export default function DetailsFields({ form, kind, alerts = true }) {
    const [name, place] = EXAMPLES[DEVICE_KINDS[kind].group];
    return (
        <>
            <Field
                form={form}
                name="name"
                label="Name"
                hint={`For example, “${name}”.${alerts ? ' Alerts use this name.' : ''}`}
            />
            <Field form={form} name="place" label="Place" hint={`Optional. For example, “${place}”.`} />
        </>
    );
}
