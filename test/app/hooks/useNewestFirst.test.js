import { act, renderHook } from '@testing-library/react-native';
import { limit, orderBy } from 'firebase/firestore';

import { useNewestFirst } from '../../../hooks/useLiveData.js';
import { watchList } from '../../../services/liveData.js';

jest.mock('../../../services/liveData.js', () => ({ watchList: jest.fn() }));

test('a full page offers the next and stays while that loads, and a short one is the end', () => {
    const { result } = renderHook(() => useNewestFirst('activity', 'at', 2));
    const answer = (list) => act(() => watchList.mock.lastCall[2](list));
    const nextPage = () => result.current[1](result.current[0]);
    expect(nextPage()).toBeNull();

    answer([3, 2]);
    act(nextPage());
    expect(result.current[0]).toEqual([3, 2]);
    answer([3, 2, 1]);
    expect(nextPage()).toBeNull();

    const asked = watchList.mock.calls.map(([, constraints]) => constraints);
    expect(asked).toEqual([2, 4].map((rows) => [orderBy('at', 'desc'), limit(rows)]));
});
