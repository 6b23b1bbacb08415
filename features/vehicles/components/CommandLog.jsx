import { limit, orderBy } from 'firebase/firestore';

import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { devicePath } from '../../../functions/shared/paths.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useLiveList } from '../../../hooks/useLiveData.js';
import { useNow } from '../../../hooks/useNow.js';
import { ACTIONS, outcomeOf } from '../utils/engineWords.js';

const LATEST = [orderBy('at', 'desc'), limit(10)];

export default function CommandLog({ device }) {
    const now = useNow();
    const commands = useLiveList(devicePath(device, 'engineCommands'), LATEST);
    if (!commands?.length) return null;
    return (
        <Section title="Recent commands">
            <RowGroup>
                {commands.map((command) => (
                    <Row
                        key={command.id}
                        title={command.isAutomatic ? 'Automatic restore' : ACTIONS[command.action].name}
                        end={
                            <Text variant="small" ink="inkSoft">
                                {lagosMoment(command.at, now)}
                            </Text>
                        }
                    >
                        <Status {...outcomeOf(command)} />
                    </Row>
                ))}
            </RowGroup>
        </Section>
    );
}
