import { HOST } from '../addresses.js';
import { PORTS, URLS } from '../thisCopy.js';
import * as functions from './index.js';
import { mountFunctions } from './mount.js';

mountFunctions(functions, new URL(URLS.functions).pathname).listen(PORTS.functions, HOST);
