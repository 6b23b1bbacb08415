import { useState } from 'react';

import FirstReport from './FirstReport.jsx';
import Instructions from './Instructions.jsx';
import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { GUIDES } from '../guides.js';
import { useFirstReport } from '../hooks/useFirstReport.js';

function NewAddress({ guide, issued, onDone }) {
    const { device, heard } = useFirstReport(issued);
    return (
        <>
            <Instructions guide={guide} address={issued.address} />
            <FirstReport guide={guide} device={device} heard={heard} />
            {heard && <Button title="Done" onPress={onDone} />}
        </>
    );
}

function ReplaceSheet({ device: { id, name, hardware }, onClose }) {
    const [issued, setIssued] = useState(null);
    const [problem, setProblem] = useState(null);
    const replace = useWrite(() => callOwner('hardware.replaceAddress', { deviceId: id }).then(setIssued), setProblem);
    return (
        <Sheet open title={issued ? 'New address' : 'Replace the address?'} onClose={onClose}>
            {issued ? (
                <NewAddress guide={GUIDES[hardware]} issued={issued} onDone={onClose} />
            ) : (
                <>
                    <Text ink="inkSoft">
                        The old one stops working at once. Nothing from {name} reaches you until it has the new one.
                    </Text>
                    <Notice text={problem} />
                    <Button kind="caution" title="Replace" busy={replace.busy} onPress={replace.run} />
                    <Button kind="plain" title="Keep it" onPress={onClose} />
                </>
            )}
        </Sheet>
    );
}

export default function SecretAddressRow({ device }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <Row
                icon="key-outline"
                title="Secret address"
                detail="Replace it if it is lost or leaked"
                onPress={() => setOpen(true)}
            />
            {open && <ReplaceSheet device={device} onClose={() => setOpen(false)} />}
        </>
    );
}
