import {MathUtils, Matrix3} from 'three';
import {AppError} from '../../errors.js';
import {LIMITS} from '../../limits.js';
import {brushNamed} from '../brushes.js';
import {STEPS_PER_METRE} from '../packing.js';
import {STROKE_SIZE} from '../schema.js';
import {createPen} from './pen.js';
import {transformPath} from './symmetry.js';

// In points on the screen, so that zooming in gives finer lines.
const SAMPLE_SPACING = 3;
const LONGEST_GAP = 36;

// Closer than this, the packing's steps would show as wobbles.
const FINEST_SPACING = 5 / STEPS_PER_METRE;

const firstPoints = ({positions, widths, normals}, count) => ({
    positions: positions.slice(0, 3 * count),
    widths: widths.slice(0, count),
    normals: normals.slice(0, 3 * count),
});

/**
 * One unbroken line on a sketchpad, with its symmetric copies.
 * @param {{point: Vector3, normal: Vector3, width: number}} start a mark in the world, as `extend` takes too
 * @param {{brush, color, size, smoothing, straight, clings, copies: Matrix4[], metresPerPoint: number, gesture}} options
 */
export function startLine(pad, start, {brush, color, size, smoothing, straight, clings, copies, metresPerPoint, gesture}) {
    const {thickness, faces, scatter} = brushNamed(brush);
    const frame = pad.frameAt(start.point);
    const unframe = frame.clone().invert();
    const unturn = new Matrix3().getNormalMatrix(unframe);
    const scale = Math.cbrt(frame.determinant());
    const style = {brush, color, size: Math.round(MathUtils.clamp(size / scale, STROKE_SIZE.min, STROKE_SIZE.max) * STEPS_PER_METRE) / STEPS_PER_METRE};
    const placements = copies.map((copy) => copy.clone().multiply(frame));
    const ownCopies = placements.map((placement) => unframe.clone().multiply(placement));
    const spacing = Math.max(FINEST_SPACING, (SAMPLE_SPACING * metresPerPoint) / scale);
    const longestGap = scatter ? scatter.spacing * style.size : (spacing * LONGEST_GAP) / SAMPLE_SPACING;

    const sampleOf = ({point, normal, width}) => [
        ...point.clone().applyMatrix4(unframe).toArray(),
        straight ? 1 : width,
        ...(faces || clings ? normal.clone().applyNormalMatrix(unturn).toArray() : [0, 0, 0]),
    ];
    const newPen = () => createPen(sampleOf(start), {spacing, smoothing: straight ? 0 : smoothing, longestGap, clings, faces: Boolean(faces)});
    const room = () => Math.floor(pad.pointsLeft() / copies.length);
    const strokesAlong = (path) => ownCopies.map((copy, index) => ({...style, id: ids[index], path: index ? transformPath(path, copy) : path}));

    let pen = newPen();
    let ids = copies.map(() => pad.newId());

    /** Stores as much of a path as the scene has room for, and then refuses the rest. */
    function store(path) {
        const fitting = Math.min(path.widths.length, room());
        if (fitting > 0) {
            const strokes = strokesAlong(firstPoints(path, fitting));
            pad.add(thickness ? strokes.map(pad.coats.lay) : strokes, start.point, gesture);
            ids = copies.map(() => pad.newId());
        }
        if (fitting < path.widths.length) {
            throw new AppError('limit', 'Limit reached: a scene holds 500,000 sketch points. Erase some strokes to draw more.');
        }
    }

    return {
        /** Throws an AppError once the scene is full, which ends the line. */
        extend(mark) {
            pen = straight ? newPen() : pen;
            pen.add(sampleOf(mark));
            if (pen.settledCount() > Math.min(LIMITS.strokePoints, room())) {
                store(pen.takeFullPath());
            }
        },
        end: () => pen.paths().forEach(store),
        /** What to draw meanwhile: paths in the sketch's space, and each copy's matrix to the world. */
        shown: () => ({style, placements, paths: pen.paths().map((path) => (thickness ? pad.coats.hover(path) : path))}),
        share: () => pad.preview(strokesAlong(pen.paths()[0]), start.point),
    };
}
