import {useSyncExternalStore} from 'react';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {Button, Column, Row, ToggleRow} from 'app/components';
import {useEditor, useFieldBinder} from '../hooks';
import {contentOf, useContent} from './useContent';

export function VideoInspector({objects}) {
    const {stage} = useEditor();
    const ids = objects.map(({id}) => id);
    const bind = useFieldBinder(ids);
    const video = useContent(ids[0]);
    const isPaused = useSyncExternalStore(stage.onDrawn, () => video?.isPaused());
    const [loop, sound] = [bind('videoProps.loop'), bind('videoProps.sound')];
    const isSilent = ids.every((id) => contentOf(stage, id)?.hasSound === false);
    const forEachVideo = (act) => () => ids.flatMap((id) => contentOf(stage, id) ?? []).forEach(act);
    return (
        <Column gap={4}>
            {video && (
                <Row>
                    <Button
                        grow
                        small
                        variant="soft"
                        icon={isPaused ? Play : Pause}
                        label={isPaused ? 'Resume' : 'Pause'}
                        onPress={forEachVideo((each) => each.setPaused(!isPaused))}
                    />
                    <Button grow small variant="muted" icon={RotateCcw} label="Restart" onPress={forEachVideo((each) => each.restart())} />
                </Row>
            )}
            <ToggleRow label="Loop" value={loop.value} onChange={loop.onCommit} />
            <ToggleRow
                label="Sound"
                hint={isSilent && 'This video has no sound.'}
                value={sound.value}
                disabled={isSilent && !sound.value}
                onChange={sound.onCommit}
            />
        </Column>
    );
}
