import {useEffect, useState} from 'react';
import {createStage} from 'stage/createStage';
import {useLayout} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useTheme} from 'app/theme';

/** A stage that shows `scene` from its opening view, for as long as the component lives. */
export function useStage(scene, loader) {
    const {fonts} = usePorts();
    const {scheme} = useTheme();
    const {width, height} = useLayout();
    const [stage] = useState(() => {
        const made = createStage({loader, fonts, scheme});
        made.view.resize(width, height);
        made.show(scene);
        made.showOpeningView();
        return made;
    });
    useEffect(() => stage.setLook({scheme}), [stage, scheme]);
    // Children clean up after their parent and may still use the stage, so it goes last.
    useEffect(() => () => setTimeout(stage.dispose), [stage]);
    return stage;
}
