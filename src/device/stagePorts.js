import {bundledFonts} from 'infra/fonts/bundledFonts';
import {paceFrames} from 'infra/frames/paceFrames';
import {bundledPictures} from 'infra/pictures/bundledPictures';
import {glSnapshots} from 'infra/snapshots/glSnapshots';

export const stagePorts = () => ({fonts: bundledFonts, bundledPictures, paceFrames, snapshots: glSnapshots});
