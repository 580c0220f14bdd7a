import {CameraButtons} from './CameraButtons';
import {CameraNotices} from './CameraNotices';
import {CameraUnderlay} from './CameraUnderlay';
import {PlacementSheet} from './PlacementSheet';

/** The camera view, for the editor and for PlayScreen's `extras`. Each part takes the `stage`. */
export const cameraParts = {Underlay: CameraUnderlay, Buttons: CameraButtons, Notices: CameraNotices, Overlay: PlacementSheet};

export {cameraViewOf, useCameraView} from './cameraView';
export {useCameraNotice} from './CameraNotices';
