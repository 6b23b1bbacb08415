import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import { SPACE } from '../../../constants/theme.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { platform } from '../../../services/platform.js';
import { countInWords, TYPES } from '../utils/describe.js';

/** Share and Delete for the selected `items`. The phone's share sheet takes one file, so each tap shares the next. */
export default function SelectionActions({ items, onDelete }) {
    const [sharedIds, setSharedIds] = useState([]);
    const left = items.filter(({ id }) => !sharedIds.includes(id));

    async function shareNext() {
        const [{ id, uri, type }] = left.length > 0 ? left : items;
        await platform.files.share(uri, TYPES[type].mimeType);
        setSharedIds(left.length > 0 ? [...sharedIds, id] : [id]);
    }
    const share = useWrite(shareNext, undefined, { local: true });

    const title = items.length === 1 ? 'Share' : `Share ${items.length - left.length + 1} of ${items.length}`;
    return (
        <View style={styles.buttons}>
            <Button
                title={left.length > 0 ? title : 'Share again'}
                busy={share.busy}
                onPress={share.run}
                style={styles.button}
            />
            <Button
                kind="caution"
                title="Delete"
                label={`Delete ${countInWords(items)}`}
                onPress={onDelete}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    button: { flexGrow: 1 },
});
