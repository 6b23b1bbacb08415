import { memo } from 'react';
import { useSelector } from 'react-redux';

import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { mayStillOpenWords } from '../../../functions/shared/locks.js';
import { useMay } from '../../../hooks/useMay.js';
import { useNow } from '../../../hooks/useNow.js';
import DeviceTile from '../../devices/components/DeviceTile.jsx';
import { selectHasPinToShow } from '../selectors.js';
import { guestsInDoubt, lockStatus } from '../utils/lockStatus.js';

export default memo(function LockTile({ device }) {
    const now = useNow();
    const seesPins = useMay(device)('history');
    const names = seesPins ? guestsInDoubt(device, now) : [];
    const hasPinToShow = useSelector((state) => selectHasPinToShow(state, device.id, now));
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
            {seesPins && device.lock.pinsErased && (
                <Status tone="caution" words="It was reset, so its guest PINs are gone" />
            )}
            {hasPinToShow && <Status tone="accent" words="A guest PIN is ready to share" />}
        </DeviceTile>
    );
});
