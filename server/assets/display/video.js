import {Conversion, FilePathSource, FilePathTarget, Input, MP4, Mp4OutputFormat, Output, QTFF} from 'mediabunny';
import {MB} from '../../../src/core/limits.js';

/** Copies a video's picture and sound, and nothing else, into an MP4 whose index comes first, so that it plays while it downloads. */
export async function writeCopy(source, target) {
    const input = new Input({formats: [MP4, QTFF], source: new FilePathSource(source, {maxCacheSize: 2 * MB})});
    const output = new Output({format: new Mp4OutputFormat({fastStart: 'reserve'}), target: new FilePathTarget(target, {chunked: false})});
    try {
        const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
        const roomFor = async (track) => ({maximumPacketCount: (await track.computePacketStats()).packetCount});
        const conversion = await Conversion.init({
            input,
            output,
            tracks: 'primary',
            video: roomFor,
            audio: roomFor,
            copy: {mode: 'forced', shiftTolerance: Infinity},
            tags: {},
            showWarnings: false,
        });
        if (!conversion.utilizedTracks.includes(video)) {
            throw new Error("The video track can't be copied");
        }
        await conversion.execute();
        return {
            type: 'mp4',
            width: await video.getDisplayWidth(),
            height: await video.getDisplayHeight(),
            seconds: await input.computeDuration(),
            hasSound: conversion.utilizedTracks.includes(audio),
        };
    } finally {
        input.dispose();
    }
}
