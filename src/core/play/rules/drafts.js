import {SCENE} from '../../scene/schema.js';
import {setField} from '../../scene/edits.js';
import {CHOICES, lackOf} from './choices.js';
import {withInitials} from './params.js';
import {THIS} from './targets.js';
import {standInsFor} from './wording.js';

const FIRST_COUNTER = {id: 'score', name: 'Score'};

/** The scene's one object that has what a param needs, such as its only zone, in a list. */
function onlyFit(scene, param) {
    const fitting = scene.all('objects').filter((object) => !lackOf(scene, param, object));
    return fitting.length === 1 ? [fitting[0].id] : [];
}

/** Those of some objects that suit a param. If none does, the scene's only fit; failing that, all of them, so that the rule says what they lack. */
function suitedAmong(scene, param, ids) {
    const suited = ids.filter((id) => !scene.get(id) || !lackOf(scene, param, scene.get(id)));
    return [suited, ids.length > 0 ? onlyFit(scene, param) : []].find(({length}) => length > 0) ?? ids;
}

/**
 * A new trigger or action of a `table`, filled with the likeliest choices, and the `edits` that it needs: the first counter is made for it.
 * @param {{when?: object, objectIds: string[]}} context the rule's trigger, and the objects at hand
 */
export function draftPart(scene, table, type, {when, objectIds}) {
    const definition = table.get(type);
    const part = withInitials(definition, {type});
    const needsCounter = definition.params.some(({kind}) => kind === 'counter') && scene.settings().counters.length === 0;
    definition.params.forEach((param) => {
        const [first] = CHOICES.get(param.kind)?.options(scene) ?? [];
        if (param.key === 'objectIds') {
            part.objectIds = standInsFor(param, when).includes(THIS) ? [THIS] : suitedAmong(scene, param, objectIds);
        } else if (first || param.kind === 'counter') {
            part[param.key] ??= first?.value ?? FIRST_COUNTER.id;
        }
        if (param.needs && !param.ifNone && !part[param.key]?.length) {
            part[param.key] = onlyFit(scene, param);
        }
    });
    return {part, edits: needsCounter ? [setField(SCENE, 'counters', [FIRST_COUNTER])] : []};
}
