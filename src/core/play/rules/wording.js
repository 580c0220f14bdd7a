import {formatNumber, withUnit} from '../../numbers.js';
import {nameOf} from '../../scene/objects.js';
import {ACTIONS} from '../actions/index.js';
import {CHOICES, lackOf} from './choices.js';
import {withInitials} from './params.js';
import {FLOOR, OTHER, THIS} from './targets.js';
import {TRIGGERS} from './triggers.js';

const STAND_INS = new Map([
    [THIS, 'it'],
    [OTHER, 'what it met'],
    [FLOOR, 'the floor'],
]);

/** The stand-ins that a param of objects may hold in a rule with this trigger. */
export function standInsFor(param, when) {
    const keys = TRIGGERS.get(when?.type)?.params.map(({key}) => key) ?? [];
    return [
        param.offersFloor && FLOOR,
        param.offersCause && keys.includes('objectIds') && THIS,
        param.offersCause && keys.includes('otherIds') && OTHER,
    ].filter(Boolean);
}

function wordObjects(scene, {ifNone = '…', offersCause}, ids = []) {
    const names = ids.map((id) => STAND_INS.get(id) ?? (scene.get(id) ? nameOf(scene.get(id)) : 'a deleted object'));
    return names.length > 2 ? `${names[0]} (+${names.length - 1} more)` : names.join(offersCause ? ' and ' : ' or ') || ifNone;
}

const WORDS = new Map(
    Object.entries({
        objects: wordObjects,
        number: (_scene, {range}, value) => withUnit(formatNumber(value), range.unit),
        text: (_scene, _param, text) => `“${text}”`,
        clip: (_scene, _param, clip) => clip ?? 'the clip',
    }),
);

/** A param's value as the author reads it. */
export function wordParam(scene, param, value) {
    const choice = CHOICES.get(param.kind);
    if (choice) {
        return choice.options(scene).find((option) => option.value === value)?.label ?? (value ? `a deleted ${choice.noun}` : '…');
    }
    return WORDS.get(param.kind)?.(scene, param, value) ?? value;
}

function phraseOf(scene, table, part) {
    const definition = table.get(part?.type);
    if (!definition?.phrase) {
        return 'something new';
    }
    const filled = withInitials(definition, part);
    return definition.phrase(Object.fromEntries(definition.params.map((param) => [param.key, wordParam(scene, param, filled[param.key])])));
}

/** A rule in words: `{when: 'When Ball is tapped', outcome: 'hide it, add 1 to Score'}`. */
export const wordRule = (scene, {when, actions}) => ({
    when: `When ${phraseOf(scene, TRIGGERS, when)}`,
    outcome: actions.map((action) => phraseOf(scene, ACTIONS, action)).join(', '),
});

function problemWithObjects(scene, param, ids = [], when) {
    const objects = ids.filter((id) => !STAND_INS.has(id)).map(scene.get);
    const unfit = objects.find((object) => object && lackOf(scene, param, object));
    if (objects.includes(undefined)) {
        return 'An object in this rule was deleted';
    }
    if ((ids.length === 0 && !param.ifNone) || ids.some((id) => STAND_INS.has(id) && !standInsFor(param, when).includes(id))) {
        return param.needs === 'zone' ? 'Choose a zone' : 'Choose an object';
    }
    return unfit ? `${nameOf(unfit)} ${lackOf(scene, param, unfit)}` : null;
}

/** What keeps a param's value from working in a rule with the trigger `when`, or null. */
export function problemWithParam(scene, param, value, when) {
    const choice = CHOICES.get(param.kind);
    if (choice && !choice.options(scene).some((option) => option.value === value)) {
        return value ? `A ${choice.noun} in this rule was deleted` : `Choose a ${choice.noun}`;
    }
    return param.kind === 'objects' ? problemWithObjects(scene, param, value, when) : null;
}

/** The first thing that keeps a rule from working, or null. */
export function problemWithRule(scene, {when, actions}) {
    const problemsOf = (table, part) => {
        const definition = table.get(part?.type);
        return (
            definition?.params?.map((param) => problemWithParam(scene, param, withInitials(definition, part)[param.key], when)) ?? [
                'Part of this rule needs a newer Scenelark',
            ]
        );
    };
    const problems = [...problemsOf(TRIGGERS, when), ...actions.flatMap((action) => problemsOf(ACTIONS, action))];
    return problems.find(Boolean) ?? (actions.length === 0 ? 'Add something for this rule to do' : null);
}
