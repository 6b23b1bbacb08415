import { screen } from '@testing-library/react-native';

import { devicesReceived } from '../../../../features/devices/slice.js';
import { nameToGreet } from '../../../../features/homes/components/Greeting.jsx';
import HomeScreen from '../../../../features/homes/components/HomeScreen.jsx';
import { networkChanged, serverAnswered } from '../../../../services/connection.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

test('the empty state shows once the server has said that there are no devices', async () => {
    renderScreen(<HomeScreen tiles={{}} />, [serverAnswered(), devicesReceived({ list: [], at: Date.now() })]);
    expect(await screen.findByRole('button', { name: 'Add your first device' })).toBeVisible();
});

test('offline with nothing cached, Home does not claim that there are no devices', async () => {
    renderScreen(<HomeScreen tiles={{}} />, [networkChanged(false)]);
    expect(await screen.findByText('Nothing saved on this phone')).toBeVisible();
    expect(screen.queryByText('Add your first device')).toBeNull();
});

test.each([
    ['Dr. Emeka Okafor', 'Dr. Emeka'],
    ['Chief (Mrs.) Bọ́lá Adé', 'Chief (Mrs.) Bọ́lá'],
    ['ALHAJI Musa Bello', 'ALHAJI Musa'],
    ['Engr Tunde', 'Engr Tunde'],
    ['Ngozi Eze', 'Ngozi'],
    ['Chief', 'Chief'],
])('%s is greeted as %s', (fullName, greeted) => expect(nameToGreet(fullName)).toBe(greeted));
