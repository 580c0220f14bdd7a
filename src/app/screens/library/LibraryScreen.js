import {Screen} from 'app/components';
import {LibraryHeader} from './LibraryHeader';
import {MyScenesTab} from './MyScenesTab';

export function LibraryScreen({onBrowse, onProfile, ...sceneCallbacks}) {
    return (
        <Screen header={<LibraryHeader {...{onBrowse, onProfile}} />}>
            <MyScenesTab onBrowse={onBrowse} {...sceneCallbacks} />
        </Screen>
    );
}
