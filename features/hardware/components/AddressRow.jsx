import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import IconButton from '../../../components/IconButton.jsx';
import Row from '../../../components/Row.jsx';
import Text from '../../../components/Text.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { showToast } from '../../../services/toast.js';

export default function AddressRow({ label, address }) {
    const [copied, setCopied] = useState(false);

    async function copyAddress() {
        if (!(await setStringAsync(address))) return showToast('Not copied. Select the address instead.', 'caution');
        setCopied(true);
        showToast(`${label} copied`);
    }

    const copy = useWrite(copyAddress, undefined, { local: true });
    const icon = copied ? 'check' : 'content-copy';
    return (
        <Row title={label} end={<IconButton icon={icon} ink="accent" label={`Copy ${label}`} onPress={copy.run} />}>
            <Text variant="small" ink="inkSoft" selectable>
                {address}
            </Text>
        </Row>
    );
}
