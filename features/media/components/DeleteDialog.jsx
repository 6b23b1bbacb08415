import { useDispatch } from 'react-redux';

import Dialog from '../../../components/overlays/Dialog.jsx';
import { deleteMedia } from '../../../services/mediaFiles.js';
import { countInWords, TYPES } from '../utils/describe.js';

export default function DeleteDialog({ items, onDelete, ...dialog }) {
    const dispatch = useDispatch();
    const what = items.length === 1 ? `this ${TYPES[items[0].type].title.toLowerCase()}` : countInWords(items);

    function onConfirm() {
        dialog.onClose();
        onDelete();
        return dispatch(deleteMedia(items));
    }

    return (
        <Dialog
            local
            icon="trash-can-outline"
            title={`Delete ${what}?`}
            text="This phone may hold the only copy. You cannot undo this."
            confirm="Delete"
            onConfirm={onConfirm}
            {...dialog}
        />
    );
}
