import {countOf} from 'core/numbers';

const CAUSE_WORDS = {notChosen: 'Set aside in a conflict', keepMine: 'Kept in a conflict', merge: 'Merged', restore: 'Restored', session: 'Live session'};

export const isCurrent = (item, scene) => !scene.deleted && item.id === String(scene.version);

/** What marks a version out, if anything. */
export const tagsOf = (item, scene) => [isCurrent(item, scene) && 'Current', CAUSE_WORDS[item.cause]].filter(Boolean);

export const originOf = ({device, objectCount}) => [countOf(objectCount, 'object'), device?.name].filter(Boolean).join(' · ');

export const changesOf = ({changes: {lines, more}}) => [...lines, more > 0 && `${more} more`].filter(Boolean).join(' · ');
