import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DIALOG_WIDTH_PX, RADIUS, SPACE } from '../../constants/theme.js';
import { useCramped } from '../../hooks/responsiveLayout.js';
import { useWrite } from '../../hooks/useWrite.js';
import Button from '../Button.jsx';
import Card from '../Card.jsx';
import IconBadge from '../IconBadge.jsx';
import Overlay from './Overlay.jsx';
import Notice from '../states/Notice.jsx';
import Text from '../Text.jsx';

function OpenDialog({
    icon = 'alert-outline',
    title,
    text,
    confirm,
    cancel = 'Cancel',
    local,
    onConfirm,
    onClose,
    children,
}) {
    const cramped = useCramped();
    const scroller = useRef(null);
    const [problem, setProblem] = useState(null);
    const action = useWrite(onConfirm, setProblem, { local });
    // The buttons are always in view, so a failure or the end of a warning may lie hidden behind them.
    const showHiddenWords = () => (problem ? scroller.current.scrollToEnd() : scroller.current.flashScrollIndicators());
    return (
        <Overlay label={title} onClose={onClose} style={styles.overlay}>
            <Card flush style={styles.dialog}>
                <ScrollView
                    ref={scroller}
                    tabIndex={0}
                    persistentScrollbar
                    onContentSizeChange={showHiddenWords}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <View style={styles.top}>
                        {!cramped && <IconBadge icon={icon} tone="caution" />}
                        <Text variant="name" level={2} style={styles.title}>
                            {title}
                        </Text>
                    </View>
                    <Text ink="inkSoft">{text}</Text>
                    {children}
                    <Notice text={problem} />
                </ScrollView>
                <View style={styles.buttons}>
                    <Button
                        kind="caution"
                        title={confirm}
                        busy={action.busy}
                        onPress={async () => (await action.run()) && onClose()}
                    />
                    <Button kind="plain" title={cancel} onPress={onClose} />
                </View>
            </Card>
        </Overlay>
    );
}

/** Asks before `onConfirm`, shows its failure, and closes when it works. `local` marks one that needs no server. */
export default function Dialog({ open, ...dialog }) {
    return open ? <OpenDialog {...dialog} /> : null;
}

const styles = StyleSheet.create({
    overlay: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: SPACE.gutter },
    dialog: { width: '100%', maxWidth: DIALOG_WIDTH_PX, maxHeight: '88%', borderRadius: RADIUS.xl },
    top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    title: { flex: 1 },
    content: { gap: SPACE.md, padding: SPACE.gutter, paddingBottom: 0 },
    buttons: { gap: SPACE.md, padding: SPACE.gutter, paddingTop: SPACE.md },
});
