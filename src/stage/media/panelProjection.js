import {Matrix4} from 'three';

const CORNERS = [-0.5, 0.5].flatMap((x) => [-0.5, 0.5].map((y) => [x, y]));

const toClip = new Matrix4();

/**
 * How a unit plane is seen: `{homography, area, depth}`, or null when it is off screen, seen from behind or cut by the
 * near plane. The homography takes a view of `width` × `height` points to the viewport, as factorProjection wants it.
 */
export function projectPanel({plane, width, height}, camera, viewport) {
    plane.updateWorldMatrix(true, false);
    const {elements} = toClip.multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse).multiply(plane.matrixWorld);
    const clipOf = (row, [x, y]) => elements[row] * x + elements[row + 4] * y + elements[row + 12];
    if (CORNERS.some((corner) => clipOf(3, corner) <= camera.near)) {
        return null;
    }

    const [across, up] = [0, 1].map((row) => {
        const places = CORNERS.map((corner) => clipOf(row, corner) / clipOf(3, corner));
        return Math.min(1, Math.max(...places)) - Math.max(-1, Math.min(...places));
    });
    const rowOf = (row, scale) => [elements[row] / width, -elements[row + 4] / height, elements[row + 12]].map((entry) => entry * scale);
    const homography = [...rowOf(0, viewport.width / 2), ...rowOf(1, -viewport.height / 2), ...rowOf(3, 1)];
    const [a, b, c, d, e, f, g, h, i] = homography;
    const isMirrored = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g) <= 0;
    return across > 0 && up > 0 && !isMirrored ? {homography, area: across * up, depth: i} : null;
}
