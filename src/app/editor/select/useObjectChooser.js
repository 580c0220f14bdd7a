import {nameOf} from 'core/scene';
import {useDialogs} from 'app/components';
import {useEditor} from '../hooks';
import {iconOf} from './objectIcons';

/** Gives `choose({title, value, accept, first})`, which resolves with an object's id, the value of one of the `first` options, or null. */
export function useObjectChooser() {
    const {scene} = useEditor();
    const dialogs = useDialogs();
    return ({title, value, accept = () => true, first = []}) => {
        const objects = scene.all('objects').filter(accept);
        const options = [...first, ...objects.map((object) => ({value: object.id, label: nameOf(object), icon: iconOf(object)}))];
        return dialogs.choose({title, options: options.map((option) => ({...option, selected: option.value === value}))});
    };
}
