import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { isEngineCut, mayEngineBeCut } from '../../../functions/shared/engine.js';
import { goTo } from '../../../services/navigation.js';
import { deviceRoute } from '../../devices/utils/describe.js';

function EngineWarning({ device }) {
    return (
        <Notice
            icon="engine-off-outline"
            title={`${device.name}: the engine ${isEngineCut(device) ? 'is still' : 'may still be'} cut`}
            text="Restore the engine first. Maigadi cannot do that once your account is gone."
        >
            <Button
                kind="caution"
                size="small"
                title="Open engine controls"
                onPress={goTo(`${deviceRoute(device)}?tab=controls`)}
            />
        </Notice>
    );
}

export default function EngineWarnings({ devices }) {
    return devices.filter(mayEngineBeCut).map((device) => <EngineWarning key={device.id} device={device} />);
}
