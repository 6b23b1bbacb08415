import Sheet from './Sheet.jsx';
import Button from '../Button.jsx';
import Notice from '../states/Notice.jsx';

/**
 * The sheet of a `useSheetForm`. `children` are its fields, and `actions` go under them. Save is always in view.
 * Closing it asks no question, because a sheet covers the SOS button.
 */
export default function FormSheet({ form, title, submitTitle = 'Save', actions, children }) {
    const footer = (
        <>
            <Notice text={form.problem} />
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
            {actions}
        </Sheet>
    );
}
