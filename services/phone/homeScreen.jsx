/**
 * Starts an SOS from the phone's home screen: from Android's widget, or from the menu that holding the icon opens.
 *
 * Any app can send Maigadi the same link or intent as these do. So each carries a random key that never leaves this
 * phone, and one with any other key only opens the app. A key works once, because Android hands an app its first intent
 * again whenever it is reopened from the recent apps.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import {
    FlexWidget,
    registerWidgetTaskHandler,
    requestPinWidget,
    requestWidgetUpdate,
    TextWidget,
} from 'react-native-android-widget';

import { PALETTES } from '../../constants/theme.js';
import { isAppActive, onReturnToApp } from '../appState.js';
import { newId } from '../ids.js';
import { logFailure } from '../log.js';
import { SOS_WIDGET_LINK } from '../navigation.js';

const STORAGE_KEY = 'homeScreenSosKey';
const WIDGET_NAME = 'Sos';
const CENTRED = { alignItems: 'center', justifyContent: 'center' };
const SHORTCUT = {
    id: 'sos',
    title: 'Start SOS',
    icon: Platform.select({ ios: 'symbol:exclamationmark.triangle.fill', default: 'sos_shortcut' }),
};

// Undefined until it has been read from storage, and null while nobody is signed in.
let key;
let steps = Promise.resolve();

/** Runs one step at a time, so that a tap which is heard in two ways cannot use its key twice. */
function inTurn(step) {
    steps = steps
        .then(async () => {
            if (key === undefined) key = await AsyncStorage.getItem(STORAGE_KEY);
            await step();
        })
        .catch(logFailure('offering SOS on the home screen'));
    return steps;
}

// The library reads which shortcut opened the app only once, as it loads, so it must not load before there is a screen.
const quickActions = () => require('expo-quick-actions');

function drawWidget({ width, height }) {
    const { alarmFill, alarmRing, raised, outline, onFill } = PALETTES.dark;
    const size = Math.min(width, height);
    const circle = { width: size, height: size, borderRadius: size / 2, borderWidth: 3, ...CENTRED };
    const look = key
        ? { text: 'SOS', label: 'Start SOS', share: 0.29, backgroundColor: alarmFill, borderColor: alarmRing }
        : { text: 'Sign in', label: 'Sign in to use SOS', share: 0.2, backgroundColor: raised, borderColor: outline };
    const { text, label, share, ...colours } = look;
    return (
        <FlexWidget
            accessibilityLabel={label}
            clickAction="OPEN_URI"
            clickActionData={{ uri: SOS_WIDGET_LINK + (key ?? '') }}
            style={{ width: 'match_parent', height: 'match_parent', ...CENTRED }}
        >
            <FlexWidget style={{ ...circle, ...colours }}>
                <TextWidget
                    text={text}
                    allowFontScaling={false}
                    style={{ color: onFill, fontFamily: 'SpaceGrotesk_700Bold', fontSize: Math.round(size * share) }}
                />
            </FlexWidget>
        </FlexWidget>
    );
}

/** Android sets shortcuts only for an app that has a screen, so this is done again each time that it comes back. */
const publishKey = () =>
    Promise.all([
        requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: drawWidget }),
        isAppActive() && quickActions().setItems(key ? [{ ...SHORTCUT, params: { key } }] : []),
    ]);

function changeKey(next) {
    key = next;
    return Promise.all([
        key ? AsyncStorage.setItem(STORAGE_KEY, key) : AsyncStorage.removeItem(STORAGE_KEY),
        publishKey(),
    ]);
}

const keyInLink = (url) => url?.startsWith(SOS_WIDGET_LINK) && url.slice(SOS_WIDGET_LINK.length);

export const homeScreen = {
    hasWidget: Platform.OS === 'android',

    /** Asks the launcher to place the widget. False if it cannot, and the owner must then do it. */
    addWidget: () => requestPinWidget({ widgetName: WIDGET_NAME }),

    /** Calls `onSos` for each tap, starting with one that opened the app. Gives the function that withdraws the offer. */
    offerSos(onSos) {
        let shortcutListener = null;

        const hear = (offered) =>
            inTurn(() => {
                if (!key || offered !== key) return null;
                onSos();
                return changeKey(newId());
            });
        const hearShortcut = (shortcut) => hear(shortcut?.params?.key);

        function catchUp() {
            // React Native drops a link that arrives while the app is loading. Expo keeps the latest one.
            hear(keyInLink(getLinkingURL()));
            if (isAppActive() && !shortcutListener) {
                shortcutListener = quickActions().addListener(hearShortcut);
                hearShortcut(quickActions().initial);
            }
            inTurn(() => (key ? publishKey() : changeKey(newId())));
        }

        const linkListener = addEventListener('url', ({ url }) => hear(keyInLink(url)));
        const stopWatching = onReturnToApp(catchUp);
        catchUp();

        return () => {
            stopWatching();
            linkListener.remove();
            shortcutListener?.remove();
            inTurn(() => changeKey(null));
        };
    },
};

registerWidgetTaskHandler(({ widgetInfo, renderWidget }) => inTurn(() => renderWidget(drawWidget(widgetInfo))));
