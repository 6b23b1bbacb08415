import { screen } from '@testing-library/react-native';

import { risksStillOpen } from '../../../../features/account/components/DeleteAccountScreen.jsx';
import DeletionRisks from '../../../../features/account/components/DeletionRisks.jsx';
import { renderScreen } from '../../../support/renderScreen.jsx';

test('a warning before deletion goes only when its own device has confirmed', () => {
    const risks = [
        { deviceId: 'lock', engineCut: false },
        { deviceId: 'car', engineCut: true },
    ];
    const devices = (pinCount, engine) => [
        { id: 'lock', lock: { pinCount } },
        { id: 'car', vehicle: { engine } },
    ];
    expect(risksStillOpen(risks, devices(1, { cut: true }))).toEqual(risks);
    expect(risksStillOpen(risks, devices(0, { cut: false, inDoubt: true }))).toEqual([risks[1]]);
    expect(risksStillOpen(risks, devices(0, { cut: false }))).toEqual([]);
    expect(risksStillOpen(risks, [])).toEqual(risks);
});

test('an engine that was cut during the wait withholds the all-clear', () => {
    const car = { id: 'car', kind: 'tracker', name: 'Corolla', vehicle: { engine: { cut: true } } };
    renderScreen(<DeletionRisks risks={[]} devices={[car]} />);
    expect(screen.getByText('Corolla: the engine is still cut')).toBeVisible();
    expect(screen.queryByText('Your devices have confirmed')).toBeNull();
});

test('a tracker that was removed with its engine cut is still named', () => {
    const risk = { deviceId: 'car', name: 'Corolla', engineCut: true, unconfirmedPins: [] };
    renderScreen(<DeletionRisks risks={[risk]} devices={[]} />);
    expect(screen.getByText('Corolla: the engine may still be cut')).toBeVisible();
});
