import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ChoiceList from '../../../components/rows/ChoiceList.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { listInWords } from '../../../functions/shared/fields.js';
import { homeName } from '../../../functions/shared/homes.js';
import { selectHomeForNewDevice, selectJoinedHomes, selectOwnHomes } from '../selectors.js';
import { homeChosen } from '../slice.js';

/** The `homeId` to add a device to. Call `show` once it is added, so that Home opens on it. */
export function useHomeForNewDevice() {
    const dispatch = useDispatch();
    const homeId = useSelector((state) => selectHomeForNewDevice(state)?.id);
    return { homeId, show: () => homeId && dispatch(homeChosen(homeId)) };
}

/** The part of a form that says where a new device goes. It shows nothing to somebody with one home. */
export default function HomeForNewDevice() {
    const dispatch = useDispatch();
    const [own, joined] = [useSelector(selectOwnHomes), useSelector(selectJoinedHomes)];
    const { homeId } = useHomeForNewDevice();

    if (own.length > 1) {
        const options = Object.fromEntries(own.map((home) => [home.id, { title: homeName(home) }]));
        return (
            <View style={styles.field}>
                <Text variant="smallStrong" ink="inkSoft" aria-hidden>
                    Which home is it in?
                </Text>
                <ChoiceList
                    label="Which home is it in?"
                    options={options}
                    value={homeId}
                    onChange={(id) => dispatch(homeChosen(id))}
                />
            </View>
        );
    }
    if (joined.length === 0) return null;
    const others = listInWords(joined.map((home) => homeName(home)));
    return (
        <Notice
            tone="accent"
            icon="home-outline"
            title="It will be in a home of your own"
            text={`The people at ${others} will not see it or get its alarms. To share it there, ask the owner to add it.`}
        />
    );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
