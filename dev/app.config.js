import app from '../app.config.js';

export default { ...app, platforms: [...app.platforms, 'web'], icon: '../assets/icon.png' };
