export {useFollowsDevice} from './useFollowsDevice';
export {useStage} from './useStage';
export {useTouchHandler} from './useTouchHandler';
export {ClearArea, Viewport, useViewportActive} from './Viewport';
