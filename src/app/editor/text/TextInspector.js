import {useFieldBinder} from '../hooks';
import {TextStyleFields} from './TextStyleFields';

/** Styles several texts at once. A single one is opened in the text editor instead. */
export function TextInspector({objects}) {
    const ids = objects.flatMap(({id, textProps}) => (textProps ? id : []));
    const bind = useFieldBinder(ids);
    return ids.length > 1 ? <TextStyleFields bind={(field) => bind(`textProps.${field}`)} /> : null;
}
