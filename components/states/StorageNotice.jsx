import { useSelector } from 'react-redux';

import Notice from './Notice.jsx';
import { selectStorageWorking } from '../../services/storageHealth.js';

export default function StorageNotice() {
    if (useSelector(selectStorageWorking)) return null;
    return (
        <Notice
            title="This phone’s storage is not working"
            text="New changes may be gone after a restart. Free some space, then reopen Maigadi."
        />
    );
}
