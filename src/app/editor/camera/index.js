import Video from 'lucide-react-native/icons/video';
import {cameraParts} from 'app/camera';
import {useEditor} from '../hooks';
import {RecordButton} from './RecordButton';
import {RecorderHost} from './RecorderHost';
import {RecordPanel} from './RecordPanel';
import {VideoMode} from './VideoMode';

function onEditorStage(Part) {
    return function WithStage() {
        return <Part stage={useEditor().stage} />;
    };
}

const Overlay = ({stage}) => (
    <>
        <RecorderHost />
        <cameraParts.Overlay stage={stage} />
    </>
);

const PlayButtons = ({stage}) => (
    <>
        <RecordButton />
        <cameraParts.Buttons stage={stage} />
    </>
);

export const cameraTool = {
    button: {label: 'Record', hint: 'Make a video', icon: Video, place: 'tabletHeader', panel: 'record'},
    panels: {record: RecordPanel},
    modes: {video: VideoMode},
    ViewButton: onEditorStage(cameraParts.Buttons),
    Notices: onEditorStage(cameraParts.Notices),
    Underlay: onEditorStage(cameraParts.Underlay),
    Overlay: onEditorStage(Overlay),
};

/** What this tool adds to Play in the editor. */
export const playExtras = {Buttons: PlayButtons, Notices: cameraParts.Notices};
