import { View } from 'react-native';

import Row from './Row.jsx';
import RowGroup from './RowGroup.jsx';
import Icon from '../Icon.jsx';

/** One choice among `options`, a map from each value to the props of its `Row`, for options that need explaining. */
export default function ChoiceList({ label, options, value, onChange }) {
    return (
        <View role="radiogroup" aria-label={label}>
            <RowGroup>
                {Object.entries(options).map(([option, row]) => (
                    <Row
                        key={option}
                        role="radio"
                        aria-checked={option === value}
                        end={<Icon name={option === value ? 'radiobox-marked' : 'radiobox-blank'} ink="accent" />}
                        onPress={() => onChange(option)}
                        {...row}
                    />
                ))}
            </RowGroup>
        </View>
    );
}
