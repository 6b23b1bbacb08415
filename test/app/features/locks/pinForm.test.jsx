import { act, fireEvent, screen } from '@testing-library/react-native';

import Button from '../../../../components/Button.jsx';
import PinSheets from '../../../../features/locks/components/PinSheets.jsx';
import { usePinSheets } from '../../../../features/locks/hooks/usePinSheets.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../functions/shared/time.js';
import { noteServerTime } from '../../../../services/clock.js';
import { callOwner } from '../../../../services/server.js';
import { Problem } from '../../../../utils/problemWords.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

jest.mock('../../../../services/server.js');
jest.mock('../../../../features/locks/services/unseenPins.js');

const FRIDAY = Date.parse('2027-01-08T15:00+01:00');
const LOCK = { id: 'door', capabilities: [], lock: { pinLength: 6 } };

function Lock() {
    const sheets = usePinSheets(LOCK);
    return (
        <>
            <Button title="Open the form" onPress={sheets.form.startNew} />
            <PinSheets device={LOCK} sheets={sheets} />
        </>
    );
}

const tap = (name, role = 'button') => act(async () => void fireEvent.press(screen.getByRole(role, { name })));
const wait = (spanMs) => act(() => jest.advanceTimersByTimeAsync(spanMs));
const sent = () => callOwner.mock.calls.map(([, { validFrom, validTo }]) => [validFrom, validTo]);

async function startThreeHourPin({ phoneAheadMs = 0 } = {}) {
    jest.useFakeTimers({ now: FRIDAY + phoneAheadMs });
    noteServerTime(FRIDAY, Date.now());
    callOwner.mockReset().mockRejectedValue(new Problem('serverFault'));
    renderScreen(<Lock />);
    await tap('Open the form');
    for (const [label, text] of Object.entries({ 'Guest name': 'Plumber', PIN: '048213' })) {
        await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
    }
    await tap('3 hours', 'radio');
}

test('"3 hours" counts from Save however long the form was open, and a retry sends the same times', async () => {
    await startThreeHourPin();
    await wait(20 * MINUTE_MS);
    await tap('Save');
    await wait(2 * MINUTE_MS);
    await tap('Save');
    const dates = [0, 3 * HOUR_MS].map((spanMs) => FRIDAY + 20 * MINUTE_MS + spanMs);
    expect(sent()).toEqual([dates, dates]);
});

test('a phone whose clock is a day ahead makes a PIN for the true time', async () => {
    await startThreeHourPin({ phoneAheadMs: DAY_MS });
    await tap('Save');
    expect(sent()).toEqual([[FRIDAY, FRIDAY + 3 * HOUR_MS]]);
});
