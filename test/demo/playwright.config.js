import base from '../../playwright.config.js';

// There is one demo household, so its flows take turns.
export default { ...base, testDir: '.', outputDir: '../../.cache/acceptance/demo', workers: 1, fullyParallel: false };
