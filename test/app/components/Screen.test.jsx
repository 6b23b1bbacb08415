import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import Screen from '../../../components/screen/Screen.jsx';

const LONG_NAME = 'Ilẹ̀kùn iwájú ilé Olúwatóbilọ́ba Adéyẹmí ní Ìkẹjà';

function show(title, { width, fontScale = 1 }) {
    Dimensions.set({ window: { width, height: 568, scale: 2, fontScale } });
    render(<Screen title={title} subtitle="Front gate" />);
    return screen.UNSAFE_getByType(ScrollView);
}

test.each([
    ['Gate camera', { width: 320 }, 'bar'],
    [LONG_NAME, { width: 820 }, 'bar'],
    [LONG_NAME, { width: 320 }, 'body'],
    ['Olúwafúnmiláyọ̀', { width: 320 }, 'bar'],
    ['Olúwafúnmiláyọ̀', { width: 320, fontScale: 2 }, 'body'],
])('%s at %j is shown whole, in the %s', (title, window, place) => {
    const body = show(title, window);
    expect(screen.getByRole('heading', { name: title }).props.numberOfLines).toBeUndefined();
    expect(within(body).queryByText(title) ? 'body' : 'bar').toBe(place);
});

test('the bar recalls a title that has scrolled away', () => {
    const body = show(LONG_NAME, { width: 320 });
    const copies = () => screen.getAllByText(LONG_NAME, { includeHiddenElements: true });
    expect(copies()).toHaveLength(1);
    fireEvent.scroll(body, { nativeEvent: { contentOffset: { y: 200 } } });
    expect(copies()).toHaveLength(2);
});
