import { fireEvent, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import PhoneMap from '../../../components/map/PhoneMap.jsx';
import { HOME, north } from '../../support/drives.js';
import { renderScreen } from '../../support/renderScreen.jsx';

const mockMap = { fitToCoordinates: jest.fn(), markerMade: jest.fn() };

jest.mock('react-native-maps', () => {
    const { useEffect, useImperativeHandle } = require('react');
    const { View } = require('react-native');
    function MapView({ ref, ...props }) {
        useImperativeHandle(ref, () => mockMap);
        return <View testID="map" {...props} />;
    }
    function Marker() {
        useEffect(() => void mockMap.markerMade(), []);
    }
    return { __esModule: true, default: MapView, Marker };
});

const mapWithPin = (ink) => (
    <PhoneMap following focus={[HOME, north(900)]} pins={[{ ...HOME, id: 'car', ink }]} lines={[]} circles={[]} />
);

beforeEach(() => jest.clearAllMocks());

test('points are fitted only once the map has a size', () => {
    renderScreen(mapWithPin('live'));
    fireEvent(screen.getByTestId('map'), 'mapReady');
    expect(mockMap.fitToCoordinates).not.toHaveBeenCalled();
    fireEvent(screen.getByTestId('map'), 'layout');
    expect(mockMap.fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('a pin that changes colour gets a new marker', () => {
    const store = renderScreen(mapWithPin('live'));
    screen.rerender(<Provider store={store}>{mapWithPin('inkSoft')}</Provider>);
    expect(mockMap.markerMade).toHaveBeenCalledTimes(2);
});
