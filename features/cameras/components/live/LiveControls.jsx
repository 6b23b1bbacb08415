import { impactAsync } from 'expo-haptics';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import Icon from '../../../../components/Icon.jsx';
import Text from '../../../../components/Text.jsx';
import { PictureButton } from '../../../../components/video/OnPicture.jsx';
import { SPACE } from '../../../../constants/theme.js';
import { usePalette } from '../../../../hooks/usePalette.js';

const TALK_TITLES = { idle: 'Hold to talk', starting: 'Wait to speak', heard: 'Speak now' };

// A thumb wanders while its owner speaks.
const THUMB_DRIFT_PX = 120;

// The longest label fits in this, and the tools wrap where three of them do not.
const TOOL_WIDTH_PX = 78;
const TOOL_TEXT_SCALE = 1.3;

function Tool({ icon, label, on, busy, onPress }) {
    const palette = usePalette();
    const { fontScale } = useWindowDimensions();
    const flexBasis = TOOL_WIDTH_PX * Math.min(fontScale, TOOL_TEXT_SCALE);
    const words = busy ? 'Saving' : label;
    return (
        <Card
            label={words}
            aria-busy={busy}
            disabled={busy}
            onPress={onPress}
            style={[
                styles.tool,
                { flexBasis },
                on && { backgroundColor: palette.accentTint, borderColor: palette.accent },
            ]}
        >
            <View style={styles.mark}>
                {busy ? (
                    <ActivityIndicator aria-hidden color={palette.accent} />
                ) : (
                    <Icon name={icon} size={28} ink="accent" />
                )}
            </View>
            <Text variant="smallStrong" centred maxFontSizeMultiplier={TOOL_TEXT_SCALE}>
                {words}
            </Text>
        </Card>
    );
}

/** Talk, record, snapshot and pan/tilt, each only where the camera `can`. `compact` ones lie on the picture. */
export default function LiveControls({ can, compact, talk, recorder, underway, onSnapshot, onSteer }) {
    const { width, height } = useWindowDimensions();
    const recording = Boolean(recorder.startedAt);
    const tools = [
        can.snapshot && {
            icon: 'camera-outline',
            label: 'Snapshot',
            busy: underway.some(({ to }) => !to),
            onPress: onSnapshot,
        },
        can.replay && {
            icon: recording ? 'stop-circle' : 'record-circle-outline',
            label: recording ? 'Stop' : 'Record',
            on: recording,
            busy: !recording && underway.some(({ to }) => to),
            onPress: recorder.toggle,
        },
        can.move && !compact && { icon: 'arrow-all', label: 'Pan/tilt', onPress: onSteer },
    ].filter(Boolean);

    const talkButton = can.talk && (
        <Button
            icon={talk.state === 'heard' ? 'waveform' : 'microphone'}
            title={TALK_TITLES[talk.state]}
            size={compact ? 'small' : 'large'}
            pressRetentionOffset={THUMB_DRIFT_PX}
            onPressIn={() => {
                impactAsync();
                talk.hold();
            }}
            onPressOut={talk.release}
            style={compact && (width > height ? styles.talkBeside : styles.talkAbove)}
        />
    );

    if (compact) {
        return (
            <>
                {talkButton}
                {tools.map(({ icon, label, busy, onPress }, index) => (
                    <PictureButton
                        key={index}
                        icon={busy ? 'timer-sand' : icon}
                        label={label}
                        disabled={busy}
                        onPress={onPress}
                    />
                ))}
            </>
        );
    }
    return (
        <>
            {tools.length > 0 && (
                <View style={styles.tools}>
                    {tools.map((tool, index) => (
                        <Tool key={index} {...tool} />
                    ))}
                </View>
            )}
            {talkButton}
        </>
    );
}

const styles = StyleSheet.create({
    tools: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    tool: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
    mark: { height: 30, justifyContent: 'center' },
    talkBeside: { minWidth: 170, marginRight: 'auto' },
    talkAbove: { width: '100%' },
});
