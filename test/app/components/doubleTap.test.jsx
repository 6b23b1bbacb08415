import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import Button from '../../../components/Button.jsx';

jest.useFakeTimers();

const heard = [];

function Form() {
    const [saving, setSaving] = useState(false);
    const button = (title, then) => <Button title={title} onPress={() => heard.push(title) && then?.()} />;
    return (
        <>
            {saving ? button('Cancel') : button('Save', () => setSaving(true))}
            {button('Larger')}
        </>
    );
}

const wait = (spanMs) => act(() => jest.advanceTimersByTime(spanMs));

function tap(name, { pageY = 700, afterMs = 150 } = {}) {
    wait(afterMs);
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 180, pageY } });
}

beforeEach(() => {
    heard.length = 0;
    wait(1000);
    render(<Form />);
});

test('a double tap on Save does not press the Cancel that takes its place, and a later tap does', () => {
    tap('Save');
    tap('Cancel', { pageY: 712 });
    expect(heard).toEqual(['Save']);
    tap('Cancel', { afterMs: 500 });
    expect(heard).toEqual(['Save', 'Cancel']);
});

test('a burst of five taps counts as one, but somebody who keeps tapping gets through', () => {
    tap('Save');
    for (let count = 0; count < 4; count++) tap('Cancel', { afterMs: 300 });
    expect(heard).toEqual(['Save']);
    tap('Cancel', { afterMs: 300 });
    expect(heard).toEqual(['Save', 'Cancel']);
});

test('a quick tap elsewhere counts, and so does each tap on a control that stays', () => {
    tap('Save');
    for (let count = 0; count < 3; count++) tap('Larger', { pageY: 640, afterMs: 60 });
    expect(heard).toEqual(['Save', 'Larger', 'Larger', 'Larger']);
});

test('a screen reader is never held back', () => {
    tap('Save');
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }), { nativeEvent: {} });
    expect(heard).toEqual(['Save', 'Cancel']);
});
