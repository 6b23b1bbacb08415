import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { FieldProblem } from '../../../components/fields/FieldParts.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Text from '../../../components/Text.jsx';
import { useWrite } from '../../../hooks/useWrite.js';

function ConcernRow({ concern: { icon, tone, homeName, title, detail, remedy, route, mend }, onLeave }) {
    const store = useStore();
    const [problem, setProblem] = useState(null);
    const mending = useWrite(mend, setProblem, { local: true });

    function go() {
        onLeave();
        router.navigate(route);
    }

    return (
        <Row
            icon={icon}
            tone={tone}
            title={homeName ? `${homeName} · ${title}` : title}
            detail={detail}
            end={false}
            onPress={route ? go : () => mending.run(store)}
        >
            <Text variant="smallStrong" ink="accent">
                {`${remedy}\u00a0›`}
            </Text>
            <FieldProblem words={problem} />
        </Row>
    );
}

export default function ConcernList({ concerns, onLeave }) {
    return (
        <RowGroup>
            {concerns.map((concern) => (
                <ConcernRow key={concern.key} concern={concern} onLeave={onLeave} />
            ))}
        </RowGroup>
    );
}
