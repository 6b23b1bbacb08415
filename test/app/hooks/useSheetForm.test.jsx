import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { useContactForm } from '../../../features/contacts/components/ContactSheet.jsx';
import { useGeofenceEditor } from '../../../features/vehicles/hooks/useGeofenceEditor.js';
import { callOwner } from '../../../services/server.js';
import { storeAfter } from '../../support/renderScreen.jsx';

jest.mock('../../../services/server.js');
jest.mock('../../../services/toast.js');

const ADA = { id: 'ada', name: 'Ada', phone: '+2348031110001' };
const MOVED = { ...ADA, phone: '+2348052220002' };
const SCHOOL = { id: 'school', name: 'School', lat: 6.4, lng: 3.4, radiusM: 500, onEnter: true, onExit: true };

function hold(useForm, initialProps) {
    const store = storeAfter();
    const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
    const { result, rerender } = renderHook(useForm, { wrapper, initialProps });
    return { result, rerender, step: (use) => act(async () => void use(result.current)) };
}

beforeEach(() => callOwner.mockReset());

test.each([
    ['while the sheet is open', false],
    ['between two openings', true],
])('renaming a contact keeps the number that another phone saved %s', async (_when, reopens) => {
    const { result, rerender, step } = hold(useContactForm, [ADA]);
    await step((form) => form.open(ADA));
    await step((form) => form.setValue('name', 'Ada Obi'));
    if (reopens) await step((form) => form.close());
    rerender([MOVED]);
    if (reopens) {
        await step((form) => form.open(MOVED));
        expect(result.current.getValues('name')).toBe('Ada');
        await step((form) => form.restore());
    }
    await step((form) => form.submit());
    expect(callOwner.mock.calls).toEqual([['contacts.save', { ...MOVED, name: 'Ada Obi' }]]);
    expect(result.current.isOpen).toBe(false);
});

test('a slow save neither closes the sheet of another contact nor leaves changes to restore', async () => {
    let answer;
    callOwner.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const { result, step } = hold(useContactForm, [ADA]);
    await step((form) => form.open(ADA));
    await step((form) => form.setValue('name', 'Ada Obi'));
    for (const action of ['submit', 'close', 'add']) await step((form) => form[action]());
    await step(answer);
    expect(result.current).toMatchObject({ isOpen: true, restore: null });
    await step((form) => form.open(ADA));
    expect(result.current.restore).toBeNull();
});

test('a geofence reopens with its saved radius, and a new one is centred where the car is now', async () => {
    const carAt = (lat) => ({ id: 'car', vehicle: { geofences: [SCHOOL], position: { lat, lng: 3.3 } } });
    const { result, rerender, step } = hold(useGeofenceEditor, carAt(6.5));
    await step(({ begin }) => begin(SCHOOL));
    await step(({ form }) => form.setValue('radiusM', '3000'));
    await step(({ form }) => form.close());
    await step(({ begin }) => begin(SCHOOL));
    expect(result.current.form.getValues('radiusM')).toBe('500');

    await step(({ begin }) => begin());
    await step(({ form }) => form.close());
    rerender(carAt(6.6));
    await step(({ begin }) => begin());
    rerender(carAt(6.7));
    expect(result.current.form.getValues('lat')).toBe(6.6);
});
