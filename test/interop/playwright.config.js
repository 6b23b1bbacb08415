import base from '../../playwright.config.js';

// Each test runs a bridge and several ffmpeg processes, so more at once would bring them near their time limits.
export default { ...base, testDir: '.', outputDir: '../../.cache/interop', workers: 2 };
