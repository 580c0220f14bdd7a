import {useEditor} from '../hooks';
import {Panel} from '../Panel';
import {TileGrid} from '../TileGrid';
import {useToolButtons} from './useToolButtons';

/** The tools that this screen's bars have no room for. */
export function MorePanel() {
    const {closePanel} = useEditor();
    const tiles = useToolButtons().more.map(({label, icon, hint, onPress}) => ({
        icon,
        hint,
        title: label,
        onPress() {
            closePanel();
            onPress();
        },
    }));
    return (
        <Panel title="More tools">
            <TileGrid tiles={tiles} />
        </Panel>
    );
}
