import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import MomentField, { CalendarSheet } from './MomentField.jsx';
import Field, { FieldPair, TimeField } from '../../../components/fields/Field.jsx';
import { FieldButton } from '../../../components/fields/FieldParts.jsx';
import WeekdayPicker from '../../../components/fields/WeekdayPicker.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { selectOffline } from '../../../services/connection.js';
import { Problem } from '../../../utils/problemWords.js';
import { draftSchema, endOf, KINDS, kindsFor } from '../utils/pinDraft.js';
import { whenSentence } from '../utils/validity.js';

const optionsOf = (values, titleOf = (value) => value) =>
    Object.fromEntries(values.map((value) => [value, titleOf(value)]));

function WeeklyHours({ form, days }) {
    const timeField = (name, label) => (
        <TimeField form={form} name={name} label={label} onChangeText={(time) => form.change(name, time)} />
    );
    return (
        <>
            <WeekdayPicker
                value={days}
                problem={form.formState.errors.weekly?.days?.message}
                onChange={(chosen) => form.change('weekly.days', chosen)}
            />
            <FieldPair>
                {timeField('weekly.start', 'Start time')}
                {timeField('weekly.end', 'End time')}
            </FieldPair>
        </>
    );
}

function Dates({ form, draft, onPickDay }) {
    const wholeDays = draft.kind === 'weekly';
    const momentField = (name, label, value) => (
        <MomentField
            {...{ form, name, label, value, wholeDays, onPickDay }}
            onChange={(moment) => form.change(name, moment)}
        />
    );
    return (
        <Section title="Valid for">
            <Segments
                label="Valid for"
                options={optionsOf(KINDS[draft.kind].spans)}
                value={draft.span}
                onChange={(span) => form.change('span', span)}
            />
            {momentField('validFrom', 'Start', draft.validFrom)}
            {momentField('validTo', 'End', endOf(draft))}
        </Section>
    );
}

function Limits({ device, form, onPickDay }) {
    const draft = useWatch({ control: form.control });
    const kinds = kindsFor(device);
    return (
        <>
            {kinds.length > 1 && (
                <Section title="When it works">
                    <Segments
                        label="When it works"
                        options={optionsOf(kinds, (kind) => KINDS[kind].title)}
                        value={draft.kind}
                        onChange={(kind) => form.change('kind', kind)}
                    />
                    {draft.kind === 'weekly' && <WeeklyHours form={form} days={draft.weekly.days} />}
                </Section>
            )}
            <Dates form={form} draft={draft} onPickDay={onPickDay} />
        </>
    );
}

function Summary({ form }) {
    const now = Math.max(useNow(), form.subject.openedAt);
    const guest = draftSchema.safeParse(useWatch({ control: form.control })).data;
    if (!guest || guest.validTo <= guest.validFrom) return null;
    return <Notice tone="accent" icon="clock-outline" text={whenSentence(guest, now)} />;
}

export default function GuestPinSheet({ device, form }) {
    const offline = useSelector(selectOffline);
    const problem = offline ? new Problem('offline').message : form.problem;
    const [picking, setPicking] = useState(null);
    if (picking) return <CalendarSheet picking={picking} onClose={() => setPicking(null)} />;
    return (
        <FormSheet form={{ ...form, problem }} title="New guest PIN" summary={<Summary form={form} />}>
            <Field form={form} name="name" label="Guest name" autoCapitalize="words" />
            <Field
                form={form}
                name="pin"
                label="PIN"
                hint={`Keep these ${device.lock.pinLength} digits, or type your own.`}
                inputMode="numeric"
                autoComplete="off"
                selectTextOnFocus
                end={<FieldButton icon="refresh" label="Generate another" onPress={form.regenerate} />}
            />
            <Limits device={device} form={form} onPickDay={setPicking} />
        </FormSheet>
    );
}
