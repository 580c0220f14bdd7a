import {useSyncExternalStore} from 'react';

/** True while the stage's camera turns with the device. */
export const useFollowsDevice = ({view}) => useSyncExternalStore(view.onMove, view.isDriven);
