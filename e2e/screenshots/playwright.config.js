import config from '../playwright.config.js';

export default { ...config, testMatch: 'readme.js', timeout: 300_000 };
