import { View } from 'react-native';

import Text from '../Text.jsx';

export default function ScreenTitle({ title, subtitle, variant, ...text }) {
    return (
        <View>
            <Text variant={variant} level={1} {...text}>
                {title}
            </Text>
            {Boolean(subtitle) && (
                <Text variant="small" ink="inkSoft" {...text}>
                    {subtitle}
                </Text>
            )}
        </View>
    );
}
