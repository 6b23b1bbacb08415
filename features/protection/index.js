import { connectionConcerns } from './utils/concerns.js';

export const protectionFeature = { concerns: connectionConcerns };
