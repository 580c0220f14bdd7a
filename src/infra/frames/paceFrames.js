import {Platform} from 'react-native';

/**
 * expo-gl queues frames without limit, so behind a slow GPU the picture would lag ever more. iOS is left out: a wait
 * that begins as the app turns inactive would stop all JavaScript, saving included, until it is back.
 * @type {import('core/ports/frames').PaceFrames}
 */
export const paceFrames = (gl) => Platform.OS === 'android' && gl.flushEXP();
