import {act, renderHook} from '@testing-library/react-native';
import {createScene} from 'core/scene';
import {createStage} from 'stage/createStage';
import {createEditor} from 'app/editor/createEditor';
import {EditorContext} from 'app/editor/hooks';
import {useTextDraft} from 'app/editor/text/useTextDraft';
import {createRandom} from '../../../test/support/random.js';

test('the first letter typed replaces the style sample', () => {
    const scene = createScene([{collection: 'scene', record: {id: 'scene', title: 'Sky'}}]);
    const stage = createStage({fonts: {read: () => new Promise(() => {})}});
    stage.show(scene);
    const editor = createEditor({scene, stage, ports: {newId: createRandom(1).uuid}});
    const wrapper = ({children}) => <EditorContext value={editor}>{children}</EditorContext>;
    const {result} = renderHook(() => useTextDraft({}), {wrapper});
    for (const letter of 'Sun') {
        act(() => result.current.write(result.current.content + letter));
    }
    expect(scene.all('objects')).toMatchObject([{name: 'Sun', textProps: {content: 'Sun'}}]);
});
