import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import ModeSheet, { setModeUnlessPinNeeded } from './ModeSheet.jsx';
import Button from '../../../components/Button.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Segments from '../../../components/Segments.jsx';
import Status from '../../../components/states/Status.jsx';
import { SPACE } from '../../../constants/theme.js';
import { armingOf, EXIT_MS, exitEndsAt, gapsIn, isLower, MODES } from '../../../functions/shared/arming.js';
import { homeName } from '../../../functions/shared/homes.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { useMay } from '../../../hooks/useMay.js';
import { useNow, useSecondsLeft } from '../../../hooks/useNow.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { selectLive } from '../../../services/connection.js';
import { goTo } from '../../../services/navigation.js';
import { selectProfile } from '../../../services/session.js';
import { selectChosenHome, selectDevicesIn, selectHasSeveralHomes } from '../../homes/selectors.js';
import { selectHasModes } from '../selectors.js';
import { MODE_ICONS, modeStatus } from '../utils/modeWords.js';

/** Gives way to `children` when the time to leave is up. */
function ExitCountdown({ endsAt, children }) {
    const seconds = useSecondsLeft(endsAt, EXIT_MS);
    return seconds > 0 ? <Status tone="accent" words={`You have ${seconds} s to leave.`} /> : children;
}

function ModeStatus({ home, seesEveryDevice }) {
    const arming = armingOf(home);
    const live = useSelector(selectLive);
    const now = useNow();
    const { tone, words } = useSelector(
        (state) => modeStatus(arming, selectDevicesIn(state, home.id), now, { seesEveryDevice }),
        shallowEqual,
    );
    // The headline above may be about another home.
    const named = useSelector(selectHasSeveralHomes) ? `${homeName(home)}: ${words}` : words;
    const status = (
        <Status quiet tone={tone === 'safe' && !(live && seesEveryDevice) ? 'neutral' : tone} words={named} />
    );
    const isLeaving = arming.mode === 'away' && now < exitEndsAt(arming);
    return isLeaving ? <ExitCountdown endsAt={exitEndsAt(arming)}>{status}</ExitCountdown> : status;
}

// It is asked only for a mode that was tapped, so that heartbeats do not redraw the switch.
const selectGaps = createSelector([selectDevicesIn, (_state, _homeId, mode) => mode], gapsIn);

const MODES_LINK = 'Modes and schedule';

function HomeMode({ home }) {
    const cramped = useCramped();
    const may = useMay(home);
    const store = useStore();
    const hasPin = useSelector((state) => selectProfile(state)?.hasSafetyPin);
    const [asking, setAsking] = useState(null);
    const arming = armingOf(home);
    const raise = useSetting(arming.mode, (mode) =>
        setModeUnlessPinNeeded(home, mode, { onPinNeeded: () => setAsking({ mode }) }),
    );
    const gaps = useSelector((state) => asking && selectGaps(state, home.id, asking.mode));

    const status = <ModeStatus home={home} seesEveryDevice={may('control')} />;
    if (!may('control')) return arming.mode !== 'off' && <View style={[styles.panel, styles.alone]}>{status}</View>;

    function choose(mode) {
        // On a slow link, a tap may follow one that the server has yet to answer.
        const from = raise.busy ? raise.value : arming.mode;
        if (mode === from) return;
        if (!hasPin || isLower(mode, from) || selectGaps(store.getState(), home.id, mode).length > 0)
            setAsking({ mode, from, after: raise.pendingSave() });
        else raise.choose(mode);
    }

    return (
        <View style={styles.panel}>
            <View style={cramped ? styles.wholeLine : styles.fill}>
                {/* The chosen mode is always the server's, so it never shows as on before it is. */}
                <Segments
                    onCard
                    label="Mode"
                    options={MODES}
                    icons={MODE_ICONS}
                    value={arming.mode}
                    onChange={choose}
                />
            </View>
            {!cramped && <IconButton bare icon="calendar-clock-outline" label={MODES_LINK} onPress={goTo('/modes')} />}
            <View style={[styles.status, styles.wholeLine]}>
                {raise.busy ? <Status tone="neutral" words="Changing the mode. The new one is not on yet." /> : status}
            </View>
            {cramped && <Button kind="quiet" size="small" title={MODES_LINK} onPress={goTo('/modes')} />}
            {asking && <ModeSheet home={home} {...asking} gaps={gaps} onClose={() => setAsking(null)} />}
        </View>
    );
}

/** Off, Night and Away for the home that Home shows. It draws nothing for a home with nothing to arm. */
export default function ModeSwitch() {
    const home = useSelector(selectChosenHome);
    const hasModes = useSelector((state) => selectHasModes(state, home));
    return hasModes ? <HomeMode key={home.id} home={home} /> : null;
}

const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        rowGap: SPACE.xs,
        paddingHorizontal: SPACE.sm,
        paddingBottom: SPACE.sm,
    },
    alone: { paddingHorizontal: SPACE.lg },
    fill: { flex: 1, minWidth: '50%' },
    wholeLine: { width: '100%' },
    status: { paddingHorizontal: SPACE.md },
});
