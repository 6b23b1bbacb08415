import { useState } from 'react';

import FirstReport, { useFirstReport } from './FirstReport.jsx';
import Instructions, { LEAVING_ADDRESS } from './Instructions.jsx';
import Button from '../../../components/Button.jsx';
import LeaveDialog from '../../../components/overlays/LeaveDialog.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { GUIDES } from '../guides.js';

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

export default function SecretAddressRow({ device: { id, name, hardware } }) {
    // "sheet", "question" or null.
    const [showing, setShowing] = useState(null);
    const [issued, setIssued] = useState(null);
    const [problem, setProblem] = useState(null);
    const replace = useWrite(async () => {
        setIssued(await callOwner('hardware.replaceAddress', { deviceId: id }));
        // The old address is dead by now, so the new one is shown even if the sheet was closed meanwhile.
        setShowing('sheet');
    }, setProblem);

    function close() {
        setShowing(null);
        setIssued(null);
        setProblem(null);
    }

    return (
        <>
            <Row
                icon="key-outline"
                title="Secret address"
                detail="Replace it if it is lost or leaked"
                onPress={() => setShowing('sheet')}
            >
                {problem && !showing && <Status tone="caution" words={problem} />}
            </Row>
            <Sheet
                open={showing === 'sheet'}
                title={issued ? 'New address' : 'Replace the address?'}
                onClose={issued ? () => setShowing('question') : close}
            >
                {issued ? (
                    <NewAddress guide={GUIDES[hardware]} issued={issued} onDone={close} />
                ) : (
                    <>
                        <Text ink="inkSoft">
                            The old one stops working at once. Nothing from {name} reaches you until it has the new one.
                        </Text>
                        <Notice text={problem} />
                        <Button kind="caution" title="Replace" busy={replace.busy} onPress={replace.run} />
                        <Button kind="plain" title="Keep it" onPress={close} />
                    </>
                )}
            </Sheet>
            <LeaveDialog
                {...LEAVING_ADDRESS}
                leaving={showing === 'question' && { leave: close }}
                onClose={() => setShowing((shown) => shown && 'sheet')}
            />
        </>
    );
}
