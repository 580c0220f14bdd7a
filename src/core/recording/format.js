import {LIMITS} from '../limits.js';

export const FRAME_RATE = 30;
/** Bits a second, of the video and of the camera's file. More in that file would only cost the encoder memory. */
export const BIT_RATE = 5e6;
export const MOST_FRAMES = LIMITS.recordingSeconds * FRAME_RATE;
export const TURNTABLE_SECONDS = 8;

/**
 * A recording that isn't a video yet. docs/recording.md describes its files.
 * @typedef {{name: string, scheme: string, width: number, height: number, hasFootage: boolean, hasSound: boolean, frames: number, parts: number}} Take
 */
export const FOOTAGE = 'camera.mp4';
export const logPartName = (index) => `log-${index}.json`;

/** 720p, the way round that the screen is. */
export const videoSizeFor = ({width, height}) => (width > height ? {width: 1280, height: 720} : {width: 720, height: 1280});

/** "1:05" */
export const clockTime = (seconds) => `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
