import {File} from 'expo-file-system';
import {GLView} from 'expo-gl';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

/** @type {import('core/ports/snapshots').Snapshots} */
export const glSnapshots = {
    async toJpeg({renderer, target, width, height}) {
        const made = [];
        try {
            // Left to itself, iOS reads the wrong framebuffer.
            const framebuffer = renderer.properties.get(target).__webglFramebuffer;
            const rect = {x: 0, y: 0, width: target.width, height: target.height};
            made.push(await GLView.takeSnapshotAsync(renderer.getContext(), {framebuffer, rect, format: 'jpeg', compress: 1}));
            const scaled = await ImageManipulator.manipulate(made[0].uri).resize({width, height}).renderAsync();
            made.push(await scaled.saveAsync({format: SaveFormat.JPEG, compress: 0.85}));
            return await new File(made[1].uri).bytes();
        } finally {
            made.forEach(({uri}) => new File(uri).delete());
        }
    },
};
