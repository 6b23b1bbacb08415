const UNTRANSFORMED =
    'node_modules/(?!(@?expo|@?react-native|standard-navigation|immer|react-redux|@reduxjs|@?firebase|any-ascii|@noble))';

function project(platform) {
    // Watch plugins belong to a whole run, and Jest warns about them in a project.
    const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    return {
        ...preset,
        roots: ['<rootDir>/test/app', '<rootDir>/test/format1/app'],
        testMatch: ['**/*.test.{js,jsx}'],
        transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [UNTRANSFORMED, 'node_modules/@react-native/babel-preset/'],
        setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
    };
}

module.exports = { projects: [project('android'), project('ios')], testTimeout: 60000 };
