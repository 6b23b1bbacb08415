import FirstReport from './FirstReport.jsx';
import Instructions from './Instructions.jsx';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import FirstDeviceStep from '../../devices/components/FirstDeviceStep.jsx';
import { useFirstReport } from '../hooks/useFirstReport.js';

/** Shows the address that was `issued` until Done, since an alarm may report before it has all three. */
export default function ConnectStep({ title, guide, issued, onDone }) {
    const { device, heard } = useFirstReport(issued);
    const report = <FirstReport guide={guide} device={device} heard={heard} />;
    const footer = heard ? <Button title="Done" onPress={onDone} /> : report;
    return (
        // The key scrolls it back to the top, where the news is.
        <Screen key={heard} title={title} subtitle="Step 2 of 2" footer={footer}>
            {heard && report}
            {heard && <FirstDeviceStep />}
            <Instructions guide={guide} address={issued.address} />
        </Screen>
    );
}
