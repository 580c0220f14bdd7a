import {removeRecord, setField} from 'core/scene';
import {nodeFonts} from '../../../../test/support/nodeFonts.js';
import {stageWith} from '../../media/__tests__/stageWith';
import {livePanelsOf} from '../../media/livePanels';
import {problemsOf} from '../../media/problems';
import {webPanelsOf} from '../webPanels';

const URL = 'https://example.test/board';

async function openWithPanel() {
    const {stage, scene, add} = stageWith();
    stage.fonts = nodeFonts;
    const id = await add('webPanel', undefined, {url: URL});
    function live() {
        stage.draw(0);
        return livePanelsOf(stage).live()[0];
    }
    return {stage, scene, id, live, panels: webPanelsOf(stage)};
}

test('a panel loads at the first tap, opens at the second, and keeps one web view throughout', async () => {
    const {id, live, panels} = await openWithPanel();
    expect(live()).toBeUndefined();
    panels.tap(id);
    const {key} = live();
    expect(live()).toMatchObject({content: 'page', isFlat: false, props: {url: URL}});
    panels.tap(id);
    expect(live()).toMatchObject({key, isFlat: true});
    live().props.onClose(`${URL}?page=2`);
    expect(live()).toMatchObject({key, isFlat: false, props: {url: `${URL}?page=2`}});
});

test('an open panel stays when a rule hides it, and closes for good when it is deleted', async () => {
    const {scene, id, live, panels} = await openWithPanel();
    panels.open(id);
    const {inverse: show} = scene.apply([setField(id, 'hidden', true)]);
    expect(live().isFlat).toBe(true);
    scene.apply([...scene.apply([removeRecord(id)]).inverse, ...show]);
    expect(live().isFlat).toBe(false);
});

test('moving a panel keeps its page, and a new address needs a new tap', async () => {
    const {scene, id, live, panels} = await openWithPanel();
    panels.tap(id);
    const {key} = live();
    scene.apply([setField(id, 'position', [1, 1, 0])]);
    expect(live().key).toBe(key);
    scene.apply([setField(id, 'url', 'https://other.example.test/')], {source: 'remote'});
    expect(live()).toBeUndefined();
});

test('a page that fails says so and can be tried again', async () => {
    const {stage, scene, id, live, panels} = await openWithPanel();
    panels.allow(URL);
    live().props.onError();
    expect(live()).toBeUndefined();
    problemsOf(stage).list()[0].retry();
    live().props.onError();
    scene.apply([removeRecord(id)]);
    expect([live(), problemsOf(stage).list()]).toEqual([undefined, []]);
});
