import {bundledFonts} from 'infra/fonts/bundledFonts';
import {bundledPictures} from 'infra/pictures/bundledPictures';
import {glSnapshots} from 'infra/snapshots/glSnapshots';

export const stagePorts = () => ({fonts: bundledFonts, bundledPictures, snapshots: glSnapshots});
