import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import Text from '../../../../components/Text.jsx';
import SeekTrack from '../../../../components/video/SeekTrack.jsx';
import { RADIUS, SPACE } from '../../../../constants/theme.js';
import { DAY_MS, MINUTE_MS } from '../../../../functions/shared/time.js';
import { usePalette } from '../../../../hooks/usePalette.js';
import { recordingTitle, unbrokenSpans } from '../../utils/recordings.js';

const HOURS = ['00', '06', '12', '18', '24'];
const DAY_MINUTES = DAY_MS / MINUTE_MS;
const LEAST_MARK_MINUTES = 12;

/** The day from midnight to midnight, marked where there is a recording, so that a power cut shows as a gap. */
export default function DayTrack({ day, recordings, chosen, onChoose }) {
    const palette = usePalette();
    const fraction = (chosen.from - day) / DAY_MS;
    function mark({ from, to }) {
        const width = Math.max(LEAST_MARK_MINUTES, (to - from) / MINUTE_MS);
        return `M${Math.round(((from + to) / 2 - day) / MINUTE_MS - width / 2)} 1h${width}v4h-${width}z`;
    }
    // One path, however many recordings there are.
    const marks = (list) => unbrokenSpans(list).map(mark).join('');
    const impacts = recordings.filter(({ trigger }) => trigger === 'impact');

    return (
        <View style={styles.day}>
            <SeekTrack
                label="Timeline"
                value={fraction}
                valueText={recordingTitle(chosen)}
                onSeek={(wanted) => onChoose(day + wanted * DAY_MS)}
                onStep={(step) => onChoose((recordings[recordings.indexOf(chosen) - step] ?? chosen).from)}
            >
                <View style={[styles.band, { backgroundColor: palette.raised }]}>
                    <Svg width="100%" height="100%" viewBox={`0 0 ${DAY_MINUTES} 6`} preserveAspectRatio="none">
                        <Path d={marks(recordings)} fill={palette.accent} />
                        <Path d={marks(impacts)} fill={palette.caution} />
                    </Svg>
                </View>
                <View style={[styles.needle, { left: `${fraction * 100}%`, backgroundColor: palette.ink }]} />
            </SeekTrack>
            <View aria-hidden style={styles.hours}>
                {HOURS.map((hour) => (
                    <Text key={hour} variant="small" ink="inkSoft">
                        {hour}
                    </Text>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    day: { paddingHorizontal: SPACE.gutter },
    band: { height: 32, borderRadius: SPACE.sm, overflow: 'hidden' },
    needle: { position: 'absolute', width: 4, height: 44, marginLeft: -2, borderRadius: RADIUS.capsule },
    hours: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -SPACE.sm },
});
