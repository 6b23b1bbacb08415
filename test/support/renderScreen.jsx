import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { configure, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createRootReducer, createSliceStorages } from '../../store/rootReducer.js';

// By default `findBy` gives up after a second, and a busy machine can take longer than that to draw a screen.
configure({ asyncUtilTimeout: 20000 });

/** The real reducers, brought to a state by `actions`. */
export function storeAfter(actions = []) {
    const store = configureStore({
        reducer: createRootReducer(createSliceStorages(AsyncStorage)),
        middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    });
    actions.forEach((action) => store.dispatch(action));
    return store;
}

export function renderScreen(element, actions) {
    const store = storeAfter(actions);
    render(<Provider store={store}>{element}</Provider>);
    return store;
}
