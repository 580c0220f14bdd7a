import {createRoot} from 'react-dom/client';
import {App} from 'app/App';
import {loadFonts} from '../../web/adapters/loadFonts';
import {pointerExtras} from '../../web/adapters/pointerExtras';
import {DeviceFrame} from './DeviceFrame';
import {enableMouseScrolling} from './mouseScrolling';
import {createPreviewPorts} from './ports';
import {SecondTabNotice, becomeOnlyTab} from './singleTab';
import {guardWebGl} from './webglGuard';

async function start() {
    const root = createRoot(document.getElementById('root'));
    await Promise.all([becomeOnlyTab(() => root.render(<SecondTabNotice />)), loadFonts()]);
    guardWebGl();
    enableMouseScrolling();

    // Browser tests, benchmarks and the console reach the running app through window.scenelark.
    const ports = {...createPreviewPorts(location.origin), pointerExtras, onStage: (stage) => Object.assign(window.scenelark, {stage})};
    window.scenelark = {ports, stage: null};

    root.render(<DeviceFrame>{(insets) => <App ports={ports} insets={insets} />}</DeviceFrame>);
}

start();
