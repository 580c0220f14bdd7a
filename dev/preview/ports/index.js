import {createPorts} from 'infra/createPorts';
import {accountPorts} from './accountPorts';
import {browserPorts} from './browserPorts';
import {cameraPorts} from './cameraPorts';
import {mediaPorts} from './mediaPorts';
import {sharingPorts} from './sharingPorts';
import {snapshotPorts} from './snapshotPorts';
import {speechPorts} from './speechPorts';
import {storagePorts} from './storagePorts';

const groups = [accountPorts, browserPorts, cameraPorts, mediaPorts, sharingPorts, snapshotPorts, speechPorts, storagePorts];

/** The preview's ports: browser stand-ins for what only a phone has. */
export const createPreviewPorts = (serverUrl) => createPorts(serverUrl, groups);
