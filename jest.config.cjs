const UNTRANSFORMED =
    'node_modules/(?!(@?expo|@?react-native|standard-navigation|immer|react-redux|@reduxjs|@?firebase|any-ascii|@noble))';

// Only these test code that differs between the two platforms, so the rest runs once, as Android.
const ALSO_ON_IOS = [
    'components/{Overlay,PhoneMap,PinPrompt}',
    'services/{localNotifications,radios}',
    'features/pairing/*',
    'features/sos/{ending,evidence,homeScreen}',
    'features/vehicles/VehicleScreen',
];

function project(platform, names) {
    // Watch plugins belong to a whole run, and Jest warns about them in a project.
    const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    return {
        ...preset,
        roots: ['<rootDir>/test/app', '<rootDir>/test/format1/app'],
        testMatch: names.map((name) => `**/${name}.test.{js,jsx}`),
        transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [UNTRANSFORMED, 'node_modules/@react-native/babel-preset/'],
        setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
    };
}

module.exports = {
    projects: [project('android', ['*']), project('ios', ALSO_ON_IOS)],
    // With no cache, a test that opens the routes also waits for Babel to transform every screen.
    testTimeout: 180000,
};
