import {AppState} from 'react-native';
import {createSceneKeeping} from 'core/sync';

export async function openSceneServices(services) {
    const {userId, ports, repositories, assets} = services;
    const {close, ...scenes} = createSceneKeeping({userId, store: repositories.scenes, assets, ports});
    const returning = AppState.addEventListener('change', (state) => state === 'active' && scenes.sync.wake());
    services.onClose(() => {
        returning?.remove();
        return close();
    });
    scenes.sync.wake();
    return scenes;
}
