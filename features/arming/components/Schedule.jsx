import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import { FieldPair, TimeField } from '../../../components/fields/Field.jsx';
import WeekdayPicker from '../../../components/fields/WeekdayPicker.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import SafetyPinOffer from '../../../components/safetyPin/SafetyPinOffer.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { armingOf, MAX_SCHEDULE_ENTRIES, MODES, scheduleEntrySchema } from '../../../functions/shared/arming.js';
import { EVERY_DAY, MONDAY_TO_FRIDAY } from '../../../functions/shared/weeklyHours.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { selectProfile } from '../../../services/session.js';
import { capitalised, clearHoursSchema, clockWords, minuteSchema, weeklyWords } from '../../../utils/weeklyWords.js';
import { useArmedSetting } from '../hooks/useArmedSetting.jsx';
import { MODE_ICONS, nextChangeWords } from '../utils/modeWords.js';

const NIGHTS = { mode: 'night', days: EVERY_DAY, startMin: 23 * 60, endMin: 5 * 60 };
const WORKING_DAYS = { mode: 'away', days: MONDAY_TO_FRIDAY, startMin: 9 * 60, endMin: 15 * 60 };

const draftSchema = clearHoursSchema('startMin', 'endMin').pipe(
    scheduleEntrySchema
        .extend({ startMin: minuteSchema, endMin: minuteSchema })
        .refine(({ startMin, endMin }) => startMin !== endMin, {
            path: ['endMin'],
            message: 'Choose a different time from the start.',
        }),
);

const draftOf = (entry) => ({ ...entry, startMin: clockWords(entry.startMin), endMin: clockWords(entry.endMin) });

// An entry is known by what it says, so that an edit finds it even if somebody else has changed the list meanwhile.
const idOf = ({ mode, days, startMin, endMin }) => [mode, days, startMin, endMin].join();

function EntryFields({ form }) {
    const draft = useWatch({ control: form.control });
    const entry = draftSchema.safeParse(draft).data;
    const setter = (field) => (value) => form.setValue(field, value, { shouldValidate: form.formState.isSubmitted });
    return (
        <>
            <Segments
                label="Mode to turn on"
                options={{ night: MODES.night, away: MODES.away }}
                value={draft.mode}
                onChange={setter('mode')}
            />
            <WeekdayPicker value={draft.days} problem={form.formState.errors.days?.message} onChange={setter('days')} />
            <FieldPair>
                <TimeField form={form} name="startMin" label="Starts" />
                <TimeField form={form} name="endMin" label="Ends" />
            </FieldPair>
            {entry && (
                <Notice
                    tone="accent"
                    icon="clock-outline"
                    text={`${MODES[entry.mode]} is on ${weeklyWords(entry)}, Lagos time.`}
                />
            )}
        </>
    );
}

export default function Schedule({ home }) {
    const arming = armingOf(home);
    const { schedule } = arming;
    const next = nextChangeWords(arming, useNow());
    const hasPin = useSelector((state) => selectProfile(state)?.hasSafetyPin);
    const { save, sheet } = useArmedSetting();

    function replace(id, added) {
        const kept = schedule.filter((entry) => ![id, ...added.map(idOf)].includes(idOf(entry)));
        const entries = [...kept, ...added].sort((one, other) => one.startMin - other.startMin);
        return save('arming.saveSchedule', { homeId: home.id, schedule: entries });
    }

    const form = useSheetForm({
        schema: draftSchema,
        valuesOf: ({ entry = NIGHTS }) => draftOf(entry),
        save: (entry, { id }) => replace(id, [entry]),
    });
    const remove = useWrite(() => replace(form.subject.id, []).then(form.finish));
    const add = () =>
        form.open({ isNew: true, entry: schedule.some(({ mode }) => mode === 'night') ? WORKING_DAYS : NIGHTS });
    const removal = !form.subject.isNew && (
        <Button kind="caution" title="Delete this time" busy={remove.busy} onPress={remove.run} />
    );

    return (
        <Section title="Weekly schedule">
            {schedule.length > 0 && (
                <RowGroup>
                    {schedule.map((entry) => (
                        <Row
                            key={idOf(entry)}
                            icon={MODE_ICONS[entry.mode]}
                            title={MODES[entry.mode]}
                            detail={capitalised(weeklyWords(entry))}
                            onPress={() => form.open({ id: idOf(entry), entry })}
                        />
                    ))}
                </RowGroup>
            )}
            <Text variant="small" ink="inkSoft">
                {schedule.length === 0
                    ? 'Have Night or Away turn on and off by itself, so that nobody has to remember.'
                    : `${arming.mode === 'off' ? '' : `${MODES[arming.mode]} is on. `}${next || 'If you turn Away on yourself, the schedule will not turn it off.'}`}
            </Text>
            <SafetyPinOffer title="A schedule needs a safety PIN" />
            {hasPin && schedule.length < MAX_SCHEDULE_ENTRIES && (
                <Button icon="plus" title="Add a time" onPress={add} />
            )}
            <FormSheet form={form} title={form.subject.isNew ? 'Add a time' : 'Change this time'} actions={removal}>
                <EntryFields form={form} />
            </FormSheet>
            {sheet}
        </Section>
    );
}
