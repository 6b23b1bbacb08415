import FormSheet from './FormSheet.jsx';
import Field from '../fields/Field.jsx';

/** A `FormSheet` that begins with a person's `name` and `phone`. */
export default function PersonSheet({ form, phoneHint, children, ...sheet }) {
    return (
        <FormSheet form={form} {...sheet}>
            <Field
                form={form}
                name="name"
                label="Name"
                autoCapitalize="words"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('phone')}
            />
            <Field form={form} name="phone" label="Phone number" inputMode="tel" hint={phoneHint} />
            {children}
        </FormSheet>
    );
}
