import Field from '../../../components/fields/Field.jsx';
import PasswordField from '../../../components/fields/PasswordField.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Text from '../../../components/Text.jsx';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

/** Asks for what a bridge needs to find an IP camera, or every channel of an NVR. */
export default function CameraSheet({ form }) {
    return (
        <FormSheet form={form} title="Add an IP camera">
            <Text ink="inkSoft">The camera or CCTV recorder must be on the same router as the bridge.</Text>
            <Field
                form={form}
                name="user"
                label="Camera user name"
                hint="In the camera’s own app or menu, turn on “ONVIF” or “Camera account”. Use the name and password from there."
                {...AS_TYPED}
            />
            <PasswordField
                form={form}
                name="password"
                label="Camera password"
                hint="Only your bridge keeps this password."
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
