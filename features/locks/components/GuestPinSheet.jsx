import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import MomentField from './MomentField.jsx';
import MonthCalendar from './MonthCalendar.jsx';
import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import FieldButton from '../../../components/fields/FieldButton.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { DAY_MS, HOUR_MS } from '../../../functions/shared/time.js';
import { selectOffline } from '../../../services/connection.js';
import { Problem } from '../../../utils/problemWords.js';
import { momentSchema, toMoment } from '../utils/moments.js';

const SPANS = { [3 * HOUR_MS]: '3 hours', [DAY_MS]: '1 day', [7 * DAY_MS]: '1 week', [30 * DAY_MS]: '30 days' };

function Validity({ form, onPickDay }) {
    const moments = useWatch({ control: form.control, name: ['validFrom', 'validTo'] });
    const [from, to] = moments.map((moment) => momentSchema.safeParse(moment).data ?? moment.day);
    return (
        <Section title="Valid for">
            <Segments
                label="Valid for"
                options={SPANS}
                value={String(to - from)}
                onChange={(spanMs) => form.put('validTo', toMoment(from + Number(spanMs)))}
            />
            <MomentField form={form} name="validFrom" label="Start" moment={moments[0]} onPickDay={onPickDay} />
            <MomentField form={form} name="validTo" label="End" moment={moments[1]} onPickDay={onPickDay} />
            <Text variant="small" ink="inkSoft">
                Lagos time, on the 24-hour clock.
            </Text>
        </Section>
    );
}

export default function GuestPinSheet({ device, form, onClose }) {
    const offline = useSelector(selectOffline);
    const problem = offline ? new Problem('offline').message : form.problem;
    const [picking, setPicking] = useState(null);

    function pick(day) {
        form.put(`${picking.name}.day`, day);
        setPicking(null);
    }

    if (picking) {
        return (
            <Sheet open title={picking.title} onClose={onClose}>
                <MonthCalendar value={form.getValues(picking.name).day} onChange={pick} />
                <Button kind="plain" title="Cancel" onPress={() => setPicking(null)} />
            </Sheet>
        );
    }
    return (
        <Sheet open title="New guest PIN" onClose={onClose}>
            <Field form={form} name="name" label="Guest name" autoCapitalize="words" />
            <Field
                form={form}
                name="pin"
                label="PIN"
                hint={`${device.lock.pinLength} digits. Keep this one or type your own.`}
                inputMode="numeric"
                autoComplete="off"
                selectTextOnFocus
                end={<FieldButton icon="refresh" label="Generate another" onPress={form.regenerate} />}
            />
            <Validity form={form} onPickDay={setPicking} />
            <Notice text={problem} />
            <Button title="Save" busy={form.busy} onPress={form.submit} />
        </Sheet>
    );
}
