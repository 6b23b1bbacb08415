import { useWindowDimensions } from 'react-native';

import Sheet from './Sheet.jsx';
import Button from '../Button.jsx';
import Notice from '../states/Notice.jsx';

// On a shorter screen, a summary beside Save would leave no room for a field above the keyboard.
const TALL_SCREEN_PX = 700;

/**
 * The sheet of a `useSheetForm`. `children` are its fields, and `actions` go under them. Save is always in view, and so
 * is any `summary` of what it will do, where there is room. A sheet covers the SOS button, so it closes at once without
 * asking about unsaved changes, and offers to restore them next time.
 */
export default function FormSheet({ form, title, submitTitle = 'Save', actions, summary, children }) {
    const { height, fontScale } = useWindowDimensions();
    const isTall = height / fontScale >= TALL_SCREEN_PX;
    const footer = (
        <>
            {form.problem ? <Notice text={form.problem} /> : isTall && summary}
            <Button title={submitTitle} busy={form.busy} onPress={form.submit} />
        </>
    );
    return (
        <Sheet open={form.isOpen} title={title} footer={footer} onClose={form.close}>
            {form.restore && (
                <Notice tone="accent" icon="history" text="Last time, you closed this without saving your changes.">
                    <Button kind="plain" size="small" title="Restore my changes" onPress={form.restore} />
                </Notice>
            )}
            {children}
            {!isTall && summary}
            {actions}
        </Sheet>
    );
}
