const UNTRANSFORMED =
    'node_modules/(?!(@?expo|@?react-native|standard-navigation|immer|react-redux|@reduxjs|@?firebase|any-ascii|@noble))';

// Only these test code that differs between the two platforms, so the rest runs once, as Android.
const ALSO_ON_IOS = ['components', 'services', 'features/pairing', 'features/sos', 'features/vehicles'];

function project(platform, folders) {
    // Watch plugins belong to a whole run, and Jest warns about them in a project.
    const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    return {
        ...preset,
        roots: folders.map((folder) => `<rootDir>/test/${folder}`),
        testMatch: ['**/*.test.{js,jsx}'],
        transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [UNTRANSFORMED, 'node_modules/@react-native/babel-preset/'],
        setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
    };
}

module.exports = {
    projects: [
        project('android', ['app', 'format1/app']),
        project(
            'ios',
            ALSO_ON_IOS.map((folder) => `app/${folder}`),
        ),
    ],
    // With no cache, a test that opens the routes also waits for Babel to transform every screen.
    testTimeout: 180000,
};
