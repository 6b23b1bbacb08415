import { createDeviceCache } from '../../../../features/devices/createDeviceCache.js';
import { devicesSettled } from '../../../../features/devices/slice.js';

test('a cache holds the devices heard of last, and forgets a removed one', () => {
    const { reducer, actions } = createDeviceCache('locks', 3);
    const heard = Array.from({ length: 20 }, (_, id) => actions.received({ id, passwords: [id] }));
    const state = [...heard, actions.received({ id: 17, events: [] })].reduce(reducer, undefined);
    expect(state.list.map(({ id }) => id)).toEqual([17, 19, 18]);
    expect(reducer(state, devicesSettled({ historyIds: [17] })).list).toEqual([
        { id: 17, passwords: [17], events: [] },
    ]);
});
