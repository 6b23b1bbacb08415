import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import MomentField, { CalendarSheet } from './MomentField.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Segments from '../../../components/Segments.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { extendedDates, extensionSchema } from '../../../functions/shared/locks.js';
import { DAY_MS, lagosDayStart } from '../../../functions/shared/time.js';
import { endsNextDay, shiftOn } from '../../../functions/shared/weeklyHours.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { timeNow } from '../../../services/clock.js';
import { changePin } from '../services/changePins.js';
import { momentSchema, toMoment } from '../utils/moments.js';
import { KINDS, SPANS_MS } from '../utils/pinDraft.js';
import { momentWords, whenSentence } from '../utils/validity.js';

/** Each length on offer, with the end that it gives. For a weekly PIN that is the day on which its last shift starts. */
function laterEnds({ validTo, weekly }, now) {
    const presentEnd = weekly ? lagosDayStart(validTo) - (endsNextDay(weekly) ? DAY_MS : 0) : validTo;
    const { spans } = KINDS[weekly ? 'weekly' : 'dates'];
    return Object.fromEntries(spans.map((span) => [span, toMoment(Math.max(presentEnd, now) + SPANS_MS[span])]));
}

function endSchema({ weekly }) {
    const lastDay = z.object({ day: z.int() }).transform(({ day }) => shiftOn(weekly, day).to);
    return z.object({ validTo: weekly ? lastDay : momentSchema });
}

/** A later end for a PIN, counted from its present end, or from now if that has passed. */
export default function ExtendPin({ password, onClose }) {
    const [openedAt] = useState(timeNow);
    const [picking, setPicking] = useState(null);
    // These stay as they were at opening. Otherwise a second Save, after a lost reply, would extend the PIN twice.
    const [ends] = useState(() => laterEnds(password, openedAt));
    const spans = Object.keys(ends);
    const form = useSchemaForm({
        schema: endSchema(password).pipe(extensionSchema(password, { now: timeNow })),
        defaultValues: { validTo: ends[KINDS[password.weekly ? 'weekly' : 'dates'].usualSpan] },
        save: (fields) => changePin('extend', password, fields).then(onClose),
    });
    const end = useWatch({ control: form.control, name: 'validTo' });
    const { validTo } = endSchema(password).safeParse({ validTo: end }).data ?? {};
    const setEnd = (moment) =>
        form.setValue('validTo', moment, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });

    if (picking) return <CalendarSheet picking={picking} onClose={() => setPicking(null)} />;
    const summary = validTo > password.validTo && (
        <Notice
            tone="accent"
            icon="clock-outline"
            title={password.asked.state === 'frozen' && 'It stays frozen until you unfreeze it'}
            text={whenSentence({ ...password, ...extendedDates(password, validTo, openedAt) }, openedAt)}
        />
    );
    return (
        <FormSheet
            form={{ ...form, isOpen: true, close: onClose }}
            title={`Extend the PIN for ${password.name}`}
            summary={summary}
        >
            <Text ink="inkSoft">
                It {password.validTo > openedAt ? 'ends' : 'ended'} on {momentWords(password.validTo, openedAt)}. How
                much longer should the same digits work?
            </Text>
            <Segments
                label="Extend by"
                options={Object.fromEntries(spans.map((span) => [span, span]))}
                value={spans.find((span) => ends[span].day === end.day && ends[span].time === end.time)}
                onChange={(span) => setEnd(ends[span])}
            />
            <MomentField
                form={form}
                name="validTo"
                label="End"
                value={end}
                wholeDays={Boolean(password.weekly)}
                onChange={setEnd}
                onPickDay={setPicking}
            />
        </FormSheet>
    );
}
