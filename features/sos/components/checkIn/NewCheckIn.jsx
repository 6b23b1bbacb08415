import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import CheckInPlan from './CheckInPlan.jsx';
import Button from '../../../../components/Button.jsx';
import Field from '../../../../components/fields/Field.jsx';
import LeaveDialog from '../../../../components/overlays/LeaveDialog.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import Segments from '../../../../components/Segments.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Text from '../../../../components/Text.jsx';
import { CHECK_IN_GRACE_MS } from '../../../../functions/shared/checkIn.js';
import { lagosClock, MINUTE_MS } from '../../../../functions/shared/time.js';
import { useNow } from '../../../../hooks/useNow.js';
import { useSchemaForm } from '../../../../hooks/useSchemaForm.js';
import { useStepBack } from '../../../../hooks/useStepBack.js';
import { callOwner } from '../../../../services/server.js';
import { checkInFormSchema, howSoon, nextTimeOf } from '../../utils/checkIn.js';
import BeaconToggles from '../options/BeaconToggles.jsx';

const SPANS_BY_MINUTES = { 30: '30 min', 60: '1 hour', 120: '2 hours', 240: '4 hours' };

const clockAfter = (minutes, now) => lagosClock(now + minutes * MINUTE_MS);

export default function NewCheckIn() {
    const now = useNow();
    const [minutes, setMinutes] = useState('60');
    // A span counts from now, however long this screen stays open. Only a time that was typed stands still.
    const spanEnd = clockAfter(minutes, now);
    const form = useSchemaForm({
        schema: checkInFormSchema,
        defaultValues: { dueAt: spanEnd, note: '' },
        save: (checkIn) => callOwner('sos.startCheckIn', checkIn),
    });
    const [typed, note] = useWatch({ control: form.control, name: ['dueAt', 'note'] });
    const dueAt = nextTimeOf(typed, now);
    const [leaving, setLeaving] = useState(null);
    useStepBack(note.trim() && ((leave) => setLeaving({ leave })));

    function choose(chosen) {
        setMinutes(chosen);
        form.setValue('dueAt', clockAfter(chosen, now), { shouldValidate: true });
    }

    const footer = (
        <>
            <Notice text={form.problem} />
            <Button icon="timer-outline" title="Start check-in" busy={form.busy} onPress={form.submit} />
        </>
    );
    return (
        <Screen title="Check-in" footer={footer}>
            <Text variant="title" level={2}>
                When will you arrive?
            </Text>
            <Segments
                label="Time from now"
                options={SPANS_BY_MINUTES}
                value={typed === spanEnd && minutes}
                onChange={choose}
            />
            <Field
                form={form}
                name="dueAt"
                label="Check in by"
                hint={dueAt && `${lagosClock(dueAt)} ${howSoon(dueAt, now)}. Lagos time.`}
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
                selectTextOnFocus
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('note')}
            />
            <Field
                form={form}
                name="note"
                label="Note (optional)"
                placeholder="Your route, who you are with, the taxi’s plate"
                hint="Your contacts see it only in an emergency."
                multiline
                textAlignVertical="top"
                onSubmitEditing={null}
            />
            {dueAt && <CheckInPlan dueAt={dueAt} alertAt={dueAt + CHECK_IN_GRACE_MS} />}
            <BeaconToggles />
            <LeaveDialog title="Leave without starting it?" leaving={leaving} onClose={() => setLeaving(null)} />
        </Screen>
    );
}
