export {useStage} from './useStage';
export {useTouchHandler} from './useTouchHandler';
export {ClearArea, Viewport} from './Viewport';
