import EmptyState from '../../../components/EmptyState.jsx';
import Screen from '../../../components/Screen.jsx';

export default function MediaScreen() {
    return (
        <Screen docked title="Media">
            <EmptyState
                icon="play-box-multiple-outline"
                title="Nothing saved yet"
                text="Clips and snapshots that you save from a camera appear here."
            />
        </Screen>
    );
}
