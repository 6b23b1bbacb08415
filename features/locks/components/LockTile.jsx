import { memo } from 'react';

import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { mayStillOpenWords } from '../../../functions/shared/locks.js';
import { useNow } from '../../../hooks/useNow.js';
import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { guestsInDoubt, lockStatus } from '../utils/lockStatus.js';

export default memo(function LockTile({ device }) {
    const now = useNow();
    const names = guestsInDoubt(device, now);
    return (
        <DeviceTile device={device} describe={lockStatus}>
            {names.length > 0 && (
                <>
                    <Status tone="caution" words={mayStillOpenWords(names.length)} />
                    <Text variant="small" ink="caution">
                        {names.join(', ')}
                    </Text>
                </>
            )}
        </DeviceTile>
    );
});
