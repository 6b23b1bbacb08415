import Field from '../../../components/fields/Field.jsx';
import PasswordField from '../../../components/fields/PasswordField.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

const STEPS = [
    'Connect the camera, or the CCTV recorder that your cameras plug into, to the same router as the bridge.',
    'In its own app or menu, turn on “ONVIF” or “Camera account”. Enter the user name and password from there.',
];

/** Asks for what a bridge needs to find an IP camera, or every channel of an NVR. */
export default function CameraSheet({ form }) {
    return (
        <FormSheet form={form} title="Add an IP camera">
            <NumberedSteps steps={STEPS} />
            <Field form={form} name="user" label="Camera user name" {...AS_TYPED} />
            <PasswordField
                form={form}
                name="password"
                label="Camera password"
                hint="It is kept only on your bridge."
                {...AS_TYPED}
            />
            <Field
                form={form}
                name="address"
                label="Camera address"
                hint="Leave this empty, and the bridge looks for cameras by itself. Or enter an address like 192.168.1.64, or one that starts with rtsp://."
                inputMode="url"
                {...AS_TYPED}
            />
        </FormSheet>
    );
}
