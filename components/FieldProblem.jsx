import { View } from 'react-native';

import Status from './Status.jsx';

export default function FieldProblem({ words }) {
    if (!words) return null;
    return (
        <View role="alert" aria-live="assertive">
            <Status tone="caution" words={words} />
        </View>
    );
}
