/**
 * Works round two faults of React Native's Modal, neither of which shows in a browser. iOS cannot open one while
 * another is showing, and Android does not raise the keyboard for a field in one that has just opened.
 */
import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

// A Modal that is unmounted sends no `onDismiss`, so we allow several times what a dismissal without animation takes.
const DISMISSAL_MS = 120;
// React Native does not say when a Modal's window has gained focus, and a cheap phone can take a second over it.
const KEYBOARD_TRIES_MS = [200, 1200, 2500];

export const InsideModal = createContext(false);

// The `setShown` of each Modal that wants to be seen, oldest first.
const waiting = [];
let showing;
let dismissing = false;

function showNewest() {
    if (dismissing || showing === waiting.at(-1)) return;
    if (!showing) {
        showing = waiting.at(-1);
        return showing(true);
    }
    showing(false);
    showing = undefined;
    dismissing = true;
    setTimeout(() => {
        dismissing = false;
        showNewest();
    }, DISMISSAL_MS);
}

/**
 * Whether a Modal that is `wanted` may be drawn yet. iOS refuses to present one while another is showing or being
 * dismissed, and RCTModalHostViewComponentView never tries again, so they take turns and the newest goes first. One
 * inside another is presented by that other, and need not wait.
 */
export function useModalTurn(wanted) {
    const takesTurns = !useContext(InsideModal) && Platform.OS === 'ios';
    const [shown, setShown] = useState(false);

    useLayoutEffect(() => {
        if (!wanted || !takesTurns) return;
        waiting.push(setShown);
        showNewest();
        return () => {
            waiting.splice(waiting.indexOf(setShown), 1);
            showNewest();
        };
    }, [wanted, takesTurns]);

    return wanted && (shown || !takesTurns);
}

function raiseKeyboard() {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || Keyboard.isVisible()) return;
    // `focus` alone does nothing for a field that already has it.
    field.blur();
    field.focus();
}

/**
 * Gives a Modal's `onShow`. On Android a Modal is a window of its own. A field with `autoFocus` asks for the keyboard as
 * it is attached (ReactEditText.kt), before that window has focus, and is ignored. So we ask again until it comes.
 */
export function useKeyboardInModal() {
    const [shown, setShown] = useState(false);
    const onAndroid = Platform.OS === 'android';

    // A field on the screen behind would otherwise still count as the focused one.
    useLayoutEffect(() => void (onAndroid && Keyboard.dismiss()), [onAndroid]);

    useEffect(() => {
        if (!shown) return;
        const timers = KEYBOARD_TRIES_MS.map((afterMs) => setTimeout(raiseKeyboard, afterMs));
        const listener = Keyboard.addListener('keyboardDidShow', stop);
        function stop() {
            timers.forEach(clearTimeout);
            listener.remove();
        }
        return stop;
    }, [shown]);

    return onAndroid ? () => setShown(true) : undefined;
}
