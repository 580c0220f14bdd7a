import {bundledFonts} from 'infra/fonts/bundledFonts';
import {glSnapshots} from 'infra/snapshots/glSnapshots';

export const stagePorts = () => ({fonts: bundledFonts, snapshots: glSnapshots});
