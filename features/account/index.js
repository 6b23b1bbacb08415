import { accountConcerns } from './utils/concerns.js';

export const accountFeature = { concerns: accountConcerns };
