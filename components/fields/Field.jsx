import { Children, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldProblem } from './FieldParts.jsx';
import { FONTS, RADIUS, SPACE } from '../../constants/theme.js';
import { useCramped } from '../../hooks/responsiveLayout.js';
import { usePalette } from '../../hooks/usePalette.js';
import Text from '../Text.jsx';

/** A labelled input of a `useSchemaForm` form. `start` and `end` sit inside the capsule. */
export default function Field({ form, name, label, hint, start, end, large, ...input }) {
    const palette = usePalette();
    const [focused, setFocused] = useState(false);
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control: form.control, name });
    const borderColor = error ? palette.caution : palette[focused ? 'accent' : 'outline'];

    return (
        <View style={styles.field}>
            <Text variant="smallStrong" ink="inkSoft" aria-hidden>
                {label}
            </Text>
            <View
                style={[
                    styles.capsule,
                    large && styles.large,
                    input.multiline && styles.tall,
                    { backgroundColor: palette.card, borderColor },
                ]}
            >
                {start}
                <TextInput
                    ref={ref}
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    value={value}
                    onChangeText={onChange}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    onSubmitEditing={form.submit}
                    placeholderTextColor={palette.inkSoft}
                    cursorColor={palette.accent}
                    keyboardAppearance={palette.scheme}
                    style={[styles.input, { color: palette.ink }]}
                    {...input}
                />
                {end}
            </View>
            <FieldProblem words={error?.message} />
            {!error && Boolean(hint) && (
                <Text variant="small" ink="inkSoft">
                    {hint}
                </Text>
            )}
        </View>
    );
}

export function TimeField(field) {
    return <Field keyboardType="numbers-and-punctuation" autoCorrect={false} selectTextOnFocus {...field} />;
}

/** Two short fields side by side, or one above the other where large text would clip them. */
export function FieldPair({ children }) {
    const sideBySide = !useCramped();
    return (
        <View style={[styles.pair, sideBySide && styles.sideBySide]}>
            {Children.map(children, (field) => (
                <View style={sideBySide && styles.half}>{field}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { gap: SPACE.sm },
    sideBySide: { flexDirection: 'row' },
    half: { flex: 1 },
    field: { gap: 6 },
    capsule: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        minHeight: 54,
        paddingHorizontal: SPACE.gutter,
        borderWidth: 1,
        borderRadius: RADIUS.capsule,
    },
    large: { minHeight: 60 },
    tall: { minHeight: 100, paddingVertical: SPACE.md, borderRadius: RADIUS.lg },
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        fontFamily: FONTS.body,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
