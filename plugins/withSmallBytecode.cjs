const { withAppBuildGradle } = require('expo/config-plugins');

const DEFAULT_FLAGS = ['-O', '-output-source-map'];
// A name pushes almost every function out of Hermes's compact header.
const HERMES_FLAGS = [...DEFAULT_FLAGS, '-fstrip-function-names'];
const SETTING = `\nreact {\n    hermesFlags = ${JSON.stringify(HERMES_FLAGS)}\n}\n`;

/** Leaves the names of functions out of an Android release. Its source map keeps them, for reading a crash. */
const withSmallBytecode = (config) =>
    withAppBuildGradle(config, (gradle) => {
        if (!gradle.modResults.contents.includes(SETTING)) gradle.modResults.contents += SETTING;
        return gradle;
    });

module.exports = { DEFAULT_FLAGS, HERMES_FLAGS, withSmallBytecode };
