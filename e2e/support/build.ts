export { buildWebApp as default } from '@graat/dev/start/expo.ts';
