import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Row from '../../../../components/rows/Row.jsx';
import RowGroup from '../../../../components/rows/RowGroup.jsx';
import { SwitchMark } from '../../../../components/rows/ToggleRow.jsx';
import Section from '../../../../components/Section.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Status from '../../../../components/states/Status.jsx';
import Tappable from '../../../../components/Tappable.jsx';
import Text from '../../../../components/Text.jsx';
import { FIXED_TEXT_SCALE, RADIUS, SPACE } from '../../../../constants/theme.js';
import { useCramped } from '../../../../hooks/responsiveLayout.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { allowCapture } from '../../../../services/capturePermissions.js';
import { logFailure } from '../../../../services/log.js';
import { hasMediaStore } from '../../../../services/mediaStore.js';
import { selectTally, selectWaiting } from '../../evidenceSlice.js';
import { captureSet } from '../../slice.js';
import { EVIDENCE_KINDS } from '../../utils/words.js';

const TYPES = Object.keys(EVIDENCE_KINDS);

function CaptureToggle({ session, type, stacked }) {
    const dispatch = useDispatch();
    const palette = usePalette();
    const hasRoomForMark = !useCramped() || stacked;
    const { name, title, notAllowed } = EVIDENCE_KINDS[type];
    const isOn = session.capture[type];
    const isPaused = isOn && Boolean(session.captureProblems[type]);

    async function toggle() {
        const on = !isOn && (await allowCapture(type).catch(logFailure('asking to capture evidence', false)));
        dispatch(captureSet({ type, on, problem: on === isOn ? notAllowed : null }));
    }

    const look = isOn
        ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
        : { backgroundColor: palette.card, borderColor: palette.hairline };
    return (
        <Tappable
            role="switch"
            label={title}
            aria-checked={isOn}
            onPress={toggle}
            style={[styles.toggle, look, !stacked && styles.half]}
        >
            <View style={styles.words}>
                <Text variant="smallStrong" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
                    {name}
                </Text>
                <Text variant="small" ink={isPaused ? 'caution' : 'inkSoft'} maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
                    {(isPaused && 'Paused') || (isOn ? 'On' : 'Off')}
                </Text>
            </View>
            {hasRoomForMark && <SwitchMark value={isOn} />}
        </Tappable>
    );
}

/** The two switches. Unless they are `stacked`, they are small enough to stay in view at the foot of the screen. */
export default function CaptureToggles({ session, stacked }) {
    return (
        <View style={[styles.pair, !stacked && styles.sideBySide]}>
            {TYPES.map((type) => (
                <CaptureToggle key={type} session={session} type={type} stacked={stacked} />
            ))}
        </View>
    );
}

function TallyRow({ session, type }) {
    const { uploaded, dropped } = useSelector((state) => selectTally(state, session.id, type));
    const waiting = useSelector(selectWaiting).filter((item) => item.sessionId === session.id && item.type === type);
    const { name, icon, detail } = EVIDENCE_KINDS[type];
    return (
        <Row icon={icon} title={name} detail={session.capture[type] ? detail : 'Switched off'}>
            {uploaded > 0 && <Status tone="safe" words={`${uploaded} uploaded`} />}
            {waiting.length > 0 && <Status tone="neutral" words={`${waiting.length} on this phone only`} />}
            {dropped > 0 && <Status tone="caution" words={`${dropped} dropped to make room`} />}
        </Row>
    );
}

/** How much of this SOS's evidence has left the phone. */
export function EvidenceTally({ session }) {
    return (
        <Section title="Evidence">
            <RowGroup>
                {TYPES.map((type) => (
                    <TallyRow key={type} session={session} type={type} />
                ))}
            </RowGroup>
            {!hasMediaStore() && <Notice text="Uploads are not set up, so evidence stays on this phone." />}
        </Section>
    );
}

const styles = StyleSheet.create({
    pair: { gap: SPACE.md },
    sideBySide: { flexDirection: 'row' },
    half: { flex: 1 },
    toggle: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderWidth: 1,
        borderRadius: RADIUS.lg,
    },
    words: { flexGrow: 1 },
});
