import {File} from 'expo-file-system';
import {GLView} from 'expo-gl';
import {savePicture} from '../media/savePicture';

/** @type {import('core/ports/snapshots').Snapshots} */
export const glSnapshots = {
    async toJpeg({renderer, target, width, height}) {
        const gl = renderer.getContext();
        const made = [];
        try {
            // expo-gl holds calls back until a frame ends, and a snapshot sees only those that it has let go.
            gl.flushEXP();
            // Left to itself, iOS reads the wrong framebuffer.
            const framebuffer = {id: renderer.properties.get(target).__webglFramebuffer.id};
            const rect = {x: 0, y: 0, width: target.width, height: target.height};
            made.push(await GLView.takeSnapshotAsync(gl, {framebuffer, rect, format: 'jpeg', compress: 1}));
            made.push(await savePicture(made[0].uri, {type: 'jpg', side: Math.max(width, height)}));
            return await new File(made[1].uri).bytes();
        } finally {
            made.forEach(({uri}) => new File(uri).delete());
        }
    },
};
