import config, { tour } from './playwright.config.ts';

export default {
  ...config,
  projects: [
    tour('nl', 360, 640),
    tour('en', 360, 640),
    tour('nl', 390, 844),
    tour('en', 390, 844),
    tour('nl', 360, 640, 1.3),
  ],
};
