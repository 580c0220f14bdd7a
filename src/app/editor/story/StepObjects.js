import {useState} from 'react';
import {ancestorsOf, nameOf} from 'core/scene';
import {showAtStep, stepShows} from 'core/story/steps';
import {Button, Column, Row, SearchField, Text, ToggleRow} from 'app/components';
import {useEditor, useScene} from '../hooks';

const MOST_WITHOUT_SEARCH = 12;

/** Which objects a step shows. */
export function StepObjects({step}) {
    const editor = useEditor();
    const scene = useScene();
    const [search, setSearch] = useState('');
    const objects = scene.all('objects').filter((object) => nameOf(object).toLowerCase().includes(search.trim().toLowerCase()));
    const ids = objects.map(({id}) => id);
    const shows = (id) => stepShows(step, scene.stored(id));
    const show = (some, shown) => editor.change(showAtStep(scene, step.id, some, shown));

    if (scene.count('objects') === 0) {
        return <Text tone="textMuted">Add objects to the scene, then choose here which of them this step shows.</Text>;
    }
    return (
        <Column gap={0}>
            {scene.count('objects') > MOST_WITHOUT_SEARCH && <SearchField placeholder="Search objects" value={search} onChangeText={setSearch} />}
            <Row gap={4}>
                <Text variant="section" tone="textMuted" grow>
                    {ids.filter(shows).length} of {ids.length} shown
                </Text>
                <Button small variant="plain" label="Show all" onPress={() => show(ids, true)} />
                <Button small variant="plain" label="Hide all" onPress={() => show(ids, false)} />
            </Row>
            {objects.map((object) => {
                const hiddenWith = ancestorsOf(scene, object.id).find((id) => !shows(id));
                const hint = hiddenWith && `Hidden with ${nameOf(scene.get(hiddenWith))}`;
                return <ToggleRow key={object.id} label={nameOf(object)} hint={hint} value={shows(object.id)} onChange={(shown) => show([object.id], shown)} />;
            })}
        </Column>
    );
}
