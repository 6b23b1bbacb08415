import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import OtpInput from 'react-native-otp-textinput';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { usePalette } from '../../hooks/usePalette.js';
import Text from '../Text.jsx';
import { FieldProblem } from './FieldParts.jsx';

/** The digits of a typed or pasted code, even when the whole text message was pasted. */
function readCode(text, digits) {
    const whole = text.match(/\d+/g)?.find((run) => run.length === digits);
    return whole ?? text.replace(/\D/g, '').slice(0, digits);
}

const PASTE_MAX_CHARS = 200;

/**
 * Takes focus, calls `onComplete(code)` on the last digit, and empties itself when that settles. The cells are drawn
 * under one wide input, because separate inputs keep only the first digit of a pasted or autofilled code.
 */
export default function CodeEntry({ label, digits, secret, problem, onComplete }) {
    const palette = usePalette();
    const input = useRef(null);
    const submitting = useRef(false);
    const [code, setCode] = useState('');

    async function change(next) {
        setCode(next);
        if (next.length < digits) return;
        submitting.current = true;
        try {
            await onComplete(next);
        } finally {
            submitting.current = false;
            input.current?.clear();
        }
    }

    function cellLook(index) {
        const resting = problem && !code ? palette.caution : palette.outline;
        const next = index === code.length;
        return {
            backgroundColor: palette.card,
            borderColor: next ? palette.accent : resting,
            borderWidth: next ? 2 : 1,
        };
    }

    return (
        <View style={styles.entry}>
            <View style={styles.box}>
                <View aria-hidden style={styles.cells}>
                    {Array.from({ length: digits }, (_, index) => (
                        <View key={index} style={[styles.cell, cellLook(index)]}>
                            <Text variant="title" maxFontSizeMultiplier={1.5}>
                                {secret && code[index] ? '•' : code[index]}
                            </Text>
                        </View>
                    ))}
                </View>
                <OtpInput
                    ref={input}
                    aria-label={label}
                    autoFocus
                    caretHidden
                    inputCount={1}
                    inputCellLength={PASTE_MAX_CHARS}
                    keyboardType="number-pad"
                    keyboardAppearance={palette.scheme}
                    secureTextEntry={secret}
                    autoComplete={secret ? 'off' : 'one-time-code'}
                    onChangeText={(text) => submitting.current || input.current.setValue(readCode(text, digits))}
                    handleTextChange={change}
                    containerStyle={StyleSheet.absoluteFill}
                    textInputStyle={styles.input}
                />
            </View>
            <FieldProblem words={problem} />
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { alignItems: 'center', gap: SPACE.md },
    box: { alignSelf: 'stretch' },
    cells: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
    cell: {
        flex: 1,
        maxWidth: 64,
        height: 60,
        borderRadius: RADIUS.md,
        alignItems: 'center',
        justifyContent: 'center',
    },
    // iOS offers no Paste on a field that is wholly transparent.
    input: {
        width: '100%',
        height: '100%',
        margin: 0,
        borderBottomWidth: 0,
        outlineStyle: 'solid',
        outlineWidth: 0,
        color: 'transparent',
        opacity: 0.02,
    },
});
