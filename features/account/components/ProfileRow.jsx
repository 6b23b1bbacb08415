import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { ownNameSchema } from '../../../functions/shared/account.js';
import { userPath } from '../../../functions/shared/paths.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { savePreference } from '../../../services/liveData.js';

const UNNAMED = { name: 'Add your name', icon: 'account-outline' };

export default function ProfileRow({ profile: { id, displayName, phone } }) {
    const [open, setOpen] = useState(false);
    const form = useSchemaForm({
        schema: ownNameSchema,
        defaultValues: { displayName },
        async save(fields) {
            await savePreference(userPath(id), fields);
            form.reset(fields);
            setOpen(false);
        },
    });
    const { isDirty } = form.formState;

    function edit() {
        if (!isDirty) form.reset({ displayName });
        setOpen(true);
    }

    return (
        <>
            <PersonRow
                {...(displayName ? { name: displayName } : UNNAMED)}
                detail={displayPhone(phone)}
                onPress={edit}
            />
            <Sheet open={open} title="What should we call you?" onClose={() => setOpen(false)}>
                <Field
                    form={form}
                    name="displayName"
                    label="Your name"
                    hint="Your trusted contacts see it in your SOS."
                    autoComplete="name"
                    autoCapitalize="words"
                    autoFocus
                />
                <Notice text={form.problem} />
                <Button title="Save" busy={form.busy} onPress={form.submit} />
            </Sheet>
        </>
    );
}
