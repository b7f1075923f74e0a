import { buildWeb } from './lib/expo.ts';

buildWeb();
