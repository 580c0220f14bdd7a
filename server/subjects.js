import {setUpAccounts} from './accounts/index.js';
import {setUpAssets} from './assets/index.js';
import {setUpCatalog} from './catalog/index.js';
import {setUpDiscovery} from './discovery/index.js';
import {setUpLive} from './live/index.js';
import {setUpScenes} from './scenes/index.js';

/** Each subject adds its models, routes and jobs to the server's context, and may use those before it. */
export const subjects = [setUpAccounts, setUpAssets, setUpScenes, setUpDiscovery, setUpCatalog, setUpLive];
