import Button from '../../../../components/Button.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import { useLocationAccess } from '../../../../hooks/useLocationAccess.js';
import { useWrite } from '../../../../hooks/useWrite.js';

/** It never asks by itself, since a system dialog would cover the screen in an emergency. */
export default function LocationWarning() {
    const { shortfall, mend } = useLocationAccess();
    const mending = useWrite(mend, undefined, { local: true });
    if (!shortfall) return null;
    return (
        <Notice icon="map-marker-alert-outline" title={shortfall.title} text={shortfall.text}>
            <Button kind="caution" size="small" title={shortfall.remedy} onPress={mending.run} />
        </Notice>
    );
}
