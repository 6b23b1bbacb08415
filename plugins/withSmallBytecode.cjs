const { withAppBuildGradle } = require('expo/config-plugins');

// React Native's two defaults, then ours. A name pushes almost every function out of Hermes's compact header.
const HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];
const SETTING = `\nreact {\n    hermesFlags = ${JSON.stringify(HERMES_FLAGS)}\n}\n`;

/** Leaves the names of functions out of an Android release. Its source map keeps them, for reading a crash. */
const withSmallBytecode = (config) =>
    withAppBuildGradle(config, (gradle) => {
        if (!gradle.modResults.contents.includes(SETTING)) gradle.modResults.contents += SETTING;
        return gradle;
    });

module.exports = { HERMES_FLAGS, withSmallBytecode };
