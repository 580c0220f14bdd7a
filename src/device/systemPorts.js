import {keepAwake} from 'infra/system/keepAwake';
import {catchUncaughtErrors} from 'infra/system/uncaughtErrors';

export const systemPorts = () => ({keepAwake, onUncaughtError: catchUncaughtErrors()});
