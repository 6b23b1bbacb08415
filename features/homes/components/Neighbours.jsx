import { useState } from 'react';
import { useController } from 'react-hook-form';

import { CallRow } from './People.jsx';
import Button from '../../../components/Button.jsx';
import Chips from '../../../components/Chips.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import PersonSheet from '../../../components/overlays/PersonSheet.jsx';
import ChoiceList from '../../../components/rows/ChoiceList.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Text from '../../../components/Text.jsx';
import { LANGUAGES, MAX_NEIGHBOURS, neighbourSchema } from '../../../functions/shared/homes.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { newId } from '../../../services/ids.js';
import { callOwner } from '../../../services/server.js';
import { textTiming } from '../utils/words.js';

const TITLE = 'People without the app';

const TIMINGS = {
    atOnce: { title: 'At once', detail: 'Choose this for somebody who is always there, such as a gateman.' },
    later: {
        title: 'After 2 minutes',
        detail: 'They are texted only if nobody in the household has seen the alarm by then.',
    },
};

const describe = (neighbour) => `${textTiming(neighbour)}, in ${LANGUAGES[neighbour.language]}`;

function NeighbourSheet({ form, onRemove }) {
    const { field: language } = useController({ control: form.control, name: 'language' });
    const { field: textAtOnce } = useController({ control: form.control, name: 'textAtOnce' });
    const { isNew } = form.subject;
    return (
        <PersonSheet
            form={form}
            title={isNew ? 'Who else should be texted?' : form.subject.name}
            phoneHint="Ask them first. The text names this home and gives your number."
            actions={
                !isNew && (
                    <Button kind="caution" icon="trash-can-outline" title="Stop texting them" onPress={onRemove} />
                )
            }
        >
            <Section title="When to text them">
                <ChoiceList
                    label="When to text them"
                    options={TIMINGS}
                    value={textAtOnce.value ? 'atOnce' : 'later'}
                    onChange={(timing) => textAtOnce.onChange(timing === 'atOnce')}
                />
            </Section>
            <Section title="Language">
                <Chips wraps label="Language" options={LANGUAGES} value={language.value} onChange={language.onChange} />
                {language.value !== 'en' && (
                    <Text variant="small" ink="inkSoft">
                        The text still begins with an English word, such as GAS or FIRE. The rest was translated by a
                        computer, and no native speaker has checked it.
                    </Text>
                )}
            </Section>
        </PersonSheet>
    );
}

/** A member's view of who else is texted. */
export function NeighbourList({ home: { neighbours } }) {
    if (neighbours.length === 0) return null;
    return (
        <Section title={TITLE}>
            <RowGroup>
                {neighbours.map((neighbour) => (
                    <CallRow key={neighbour.id} {...neighbour} detail={describe(neighbour)} />
                ))}
            </RowGroup>
        </Section>
    );
}

/** The owner's list of those who are texted about an alarm although they have no account. */
export default function Neighbours({ home: { id: homeId, neighbours } }) {
    const [removing, setRemoving] = useState(null);
    const form = useSheetForm({
        schema: neighbourSchema.omit({ id: true }),
        valuesOf(subject) {
            const stored = neighbours.find(({ id }) => id === subject.id) ?? subject;
            const { name = '', phone, language = 'en', textAtOnce = false } = stored;
            return { name, phone: phone ? displayPhone(phone) : '', language, textAtOnce };
        },
        save: (neighbour, { id }) => callOwner('homes.saveNeighbour', { ...neighbour, id, homeId }),
    });

    function askToRemove() {
        form.close();
        setRemoving(form.subject);
    }

    return (
        <Section title={TITLE}>
            <Text variant="small" ink="inkSoft">
                Up to {MAX_NEIGHBOURS} people nearby, such as a gateman or a neighbour, can be texted about an alarm.
            </Text>
            {neighbours.length > 0 && (
                <RowGroup>
                    {neighbours.map((neighbour) => (
                        <PersonRow
                            key={neighbour.id}
                            name={neighbour.name}
                            detail={describe(neighbour)}
                            onPress={() => form.open(neighbour)}
                        />
                    ))}
                </RowGroup>
            )}
            {neighbours.length < MAX_NEIGHBOURS && (
                <Button
                    kind="plain"
                    icon="message-plus-outline"
                    title="Add somebody to text"
                    onPress={() => form.open({ id: newId(), isNew: true })}
                />
            )}
            {form.isOpen && <NeighbourSheet form={form} onRemove={askToRemove} />}
            <Dialog
                open={Boolean(removing)}
                icon="message-off-outline"
                title={`Stop texting ${removing?.name}?`}
                text="They will not hear about this home’s alarms any more."
                confirm="Stop texting"
                onConfirm={() => callOwner('homes.removeNeighbour', { homeId, id: removing.id })}
                onClose={() => setRemoving(null)}
            />
        </Section>
    );
}
