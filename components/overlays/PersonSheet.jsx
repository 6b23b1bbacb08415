import { openSettings } from 'expo-linking';
import { useState } from 'react';

import FormSheet from './FormSheet.jsx';
import Sheet from './Sheet.jsx';
import { useWrite } from '../../hooks/useWrite.js';
import { platform } from '../../services/platform.js';
import { readAddressBookEntry } from '../../utils/readAddressBookEntry.js';
import Button from '../Button.jsx';
import Field from '../fields/Field.jsx';
import Row from '../rows/Row.jsx';
import RowGroup from '../rows/RowGroup.jsx';
import Notice from '../states/Notice.jsx';
import Text from '../Text.jsx';

const DENIED = 'Allow contacts in the phone’s settings, or type the number.';

/** A `FormSheet` that begins with a person's `name` and `phone`. A new person's can come from the address book. */
export default function PersonSheet({ form, phoneHint, children, ...sheet }) {
    const { isNew } = form.subject;
    const [card, setCard] = useState(null);
    const [problem, setProblem] = useState(null);
    const picking = useWrite(pick, setProblem, { local: true });
    const settings = useWrite(openSettings, setProblem, { local: true });

    function fill({ name }, { number }) {
        setCard(null);
        form.setValue('name', name);
        form.setValue('phone', number, { shouldValidate: true });
    }

    async function pick() {
        const allowed = await platform.addressBook.allow();
        setProblem(allowed ? null : DENIED);
        const picked = allowed && (await platform.addressBook.pick());
        if (!picked) return;
        const read = readAddressBookEntry(picked);
        if (read.choices.length > 1) setCard(read);
        else fill(read, read.choices[0]);
    }

    if (card) {
        return (
            <Sheet open title="Which number?" onClose={form.close}>
                <Text ink="inkSoft">Choose the one that {card.name} always has on. Only that one is saved.</Text>
                <RowGroup>
                    {card.choices.map((choice) => (
                        <Row
                            key={choice.number}
                            icon="cellphone"
                            title={choice.number}
                            detail={choice.label}
                            onPress={() => fill(card, choice)}
                        />
                    ))}
                </RowGroup>
            </Sheet>
        );
    }

    return (
        <FormSheet form={form} {...sheet}>
            {isNew && <Button kind="plain" icon="contacts-outline" title="From address book" onPress={picking.run} />}
            <Notice text={problem}>
                {problem === DENIED && (
                    <Button kind="caution" size="small" title="Open settings" onPress={settings.run} />
                )}
            </Notice>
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
