import {createPorts} from 'infra/createPorts';
import {accountPorts} from './accountPorts';
import {browserPorts} from './browserPorts';
import {cameraPorts} from './cameraPorts';
import {mediaPorts} from './mediaPorts';
import {sharingPorts} from './sharingPorts';
import {stagePorts} from './stagePorts';
import {speechPorts} from './speechPorts';
import {storagePorts} from './storagePorts';
import {systemPorts} from './systemPorts';

const groups = [accountPorts, browserPorts, cameraPorts, mediaPorts, sharingPorts, stagePorts, speechPorts, storagePorts, systemPorts];

/** The phone's ports. */
export const createDevicePorts = (serverUrl) => createPorts(serverUrl, groups);
