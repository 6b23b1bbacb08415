import { z } from 'zod';

import Field from '../../../components/fields/Field.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Section from '../../../components/Section.jsx';
import { homeSchema } from '../../../functions/shared/homes.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';

// Somebody to call is optional, but a name needs its number, and a number its name.
const formSchema = z.preprocess(
    ({ contact, ...home }) => ({ ...home, contact: `${contact.name}${contact.phone}`.trim() ? contact : null }),
    homeSchema,
);

/** The form for the details of `home`, or of a new one. */
export function useHomeForm(save, { name = '', address = '', contact } = {}) {
    const typedContact = { name: contact?.name ?? '', phone: contact ? displayPhone(contact.phone) : '' };
    return useSheetForm({ schema: formSchema, valuesOf: () => ({ name, address, contact: typedContact }), save });
}

export default function HomeSheet({ form, title }) {
    const thenFocus = (field) => ({ enterKeyHint: 'next', onSubmitEditing: () => form.setFocus(field) });
    return (
        <FormSheet form={form} title={title}>
            <Field
                form={form}
                name="name"
                label="Home name"
                hint="For example, “Lekki” or “Village house”. Alerts use this name."
                autoCapitalize="words"
                {...thenFocus('address')}
            />
            <Field
                form={form}
                name="address"
                label="Address"
                hint="Optional. Add a landmark, so that anyone here can direct help to it."
                autoComplete="street-address"
                multiline
                submitBehavior="blurAndSubmit"
                textAlignVertical="top"
                {...thenFocus('contact.name')}
            />
            <Section title="Somebody to call there">
                <Field
                    form={form}
                    name="contact.name"
                    label="Their name"
                    hint="Optional. In an alarm, the app offers to call them. It does not text them."
                    autoCapitalize="words"
                    {...thenFocus('contact.phone')}
                />
                <Field form={form} name="contact.phone" label="Phone number" inputMode="tel" />
            </Section>
        </FormSheet>
    );
}
