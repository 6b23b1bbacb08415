import Field from '../../../components/fields/Field.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import { ownNameSchema } from '../../../functions/shared/account.js';
import { userPath } from '../../../functions/shared/paths.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { savePreference } from '../../../services/liveData.js';

const UNNAMED = { name: 'Add your name', icon: 'account-outline' };

export default function ProfileRow({ profile: { id, displayName, phone } }) {
    const form = useSheetForm({
        schema: ownNameSchema,
        valuesOf: () => ({ displayName }),
        save: (fields) => savePreference(userPath(id), fields),
    });

    return (
        <>
            <PersonRow
                {...(displayName ? { name: displayName } : UNNAMED)}
                detail={displayPhone(phone)}
                onPress={form.open}
            />
            <FormSheet form={form} title="What should we call you?">
                <Field
                    form={form}
                    name="displayName"
                    label="Your name"
                    hint="Your trusted contacts see it in your SOS."
                    autoComplete="name"
                    autoCapitalize="words"
                    autoFocus
                />
            </FormSheet>
        </>
    );
}
