import {keepAwake} from '../../../web/adapters/keepAwake.js';

export const systemPorts = () => ({keepAwake});
