import Scan from 'lucide-react-native/icons/scan';
import {IconButton, useDialogs} from 'app/components';
import {VIEWS} from '../chrome/ViewButtons';
import {useEditor} from '../hooks';

/** Frames the sketch from a standard side, which also makes the view turn about its middle. */
export function ViewButton({sketchId}) {
    const {stage} = useEditor();
    const dialogs = useDialogs();

    function frame(angles) {
        const corners = stage.corners([sketchId]);
        const {view} = stage;
        view.frame(corners.length > 0 ? corners : [view.target()], {angles, nearest: corners.length > 0 ? 0.5 : view.distance()});
    }

    const options = VIEWS.map(({angles, ...option}) => ({...option, onPress: () => frame(angles)}));
    return <IconButton variant="floating" icon={Scan} label="View" onPress={() => dialogs.choose({title: 'View', options})} />;
}
