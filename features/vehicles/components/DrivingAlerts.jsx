import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AlertChoice } from './GeofenceSheet.jsx';
import Field from '../../../components/fields/Field.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { drivingAlertsSchema } from '../../../functions/shared/driving.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { clearHoursSchema } from '../../../utils/weeklyWords.js';

const formSchema = clearHoursSchema('from', 'to').pipe(drivingAlertsSchema);

function summaryOf({ onSpeed, speedLimitKmh, onHours, from, to }) {
    const chosen = [onSpeed && `speeds over ${speedLimitKmh} km/h`, onHours && `use outside ${from} to ${to}`].filter(
        Boolean,
    );
    return chosen.length > 0
        ? `You are told of ${chosen.join(' and ')}.`
        : 'Hear about speeding, or use outside the hours that you choose.';
}

export default function DrivingAlerts({ device }) {
    const { drivingAlerts } = device.vehicle;
    const form = useSheetForm({
        schema: formSchema,
        valuesOf: () => ({ ...drivingAlerts, speedLimitKmh: String(drivingAlerts.speedLimitKmh) }),
        async save(values) {
            await callOwner('vehicles.setDrivingAlerts', { deviceId: device.id, ...values });
            showToast('Driving alerts saved');
        },
    });
    const [onSpeed, onHours] = useWatch({ control: form.control, name: ['onSpeed', 'onHours'] });
    // A field with an error stays in view even if its alert has been switched off, or Save would fail with no word.
    const { errors } = form.formState;

    return (
        <>
            <RowGroup>
                <Row
                    icon="bell-ring-outline"
                    title="Driving alerts"
                    detail={summaryOf(drivingAlerts)}
                    onPress={() => form.open()}
                />
            </RowGroup>
            <FormSheet form={form} title="Driving alerts">
                <Text ink="inkSoft">You get each alert at most once in a trip.</Text>
                <RowGroup>
                    <AlertChoice form={form} name="onSpeed" title="Alert me when it is speeding" />
                </RowGroup>
                {(onSpeed || errors.speedLimitKmh) && (
                    <Field form={form} name="speedLimitKmh" label="Speed limit in km/h" inputMode="numeric" />
                )}
                <RowGroup>
                    <AlertChoice form={form} name="onHours" title="Alert me when it is driven outside allowed hours" />
                </RowGroup>
                {(onHours || errors.from || errors.to) && (
                    <View style={styles.hours}>
                        <View style={styles.hour}>
                            <Field form={form} name="from" label="Allowed from" />
                        </View>
                        <View style={styles.hour}>
                            <Field form={form} name="to" label="Allowed until" />
                        </View>
                    </View>
                )}
            </FormSheet>
        </>
    );
}

const styles = StyleSheet.create({
    hours: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
    hour: { flexGrow: 1, flexBasis: 120 },
});
