import { StyleSheet, View } from 'react-native';

import Field from '../../../components/fields/Field.jsx';
import IconButton from '../../../components/IconButton.jsx';
import { SPACE } from '../../../constants/theme.js';
import { MAX_RADIUS_M, MIN_RADIUS_M, readMetres } from '../../../functions/shared/geofences.js';

const STEPS_M = [MIN_RADIUS_M, 200, 300, 500, 750, 1000, 2000, 3000, 5000, 10000, 20000, 30000, MAX_RADIUS_M];

export default function RadiusField({ form }) {
    const metres = () => readMetres(form.getValues('radiusM')) || 0;
    const set = (radiusM) => form.setValue('radiusM', String(radiusM), { shouldValidate: true });
    const shrink = () => set(STEPS_M.findLast((step) => step < metres()) ?? MIN_RADIUS_M);
    const grow = () => set(STEPS_M.find((step) => step > metres()) ?? MAX_RADIUS_M);
    const steppers = (
        <View style={styles.steppers}>
            <IconButton icon="minus" ink="accent" label="Smaller" onPress={shrink} style={styles.stepper} />
            <IconButton icon="plus" ink="accent" label="Larger" onPress={grow} style={styles.stepper} />
        </View>
    );
    return <Field form={form} name="radiusM" label="Radius in metres" inputMode="numeric" end={steppers} />;
}

const styles = StyleSheet.create({
    steppers: { flexDirection: 'row', marginRight: -SPACE.lg },
    stepper: { borderWidth: 0 },
});
