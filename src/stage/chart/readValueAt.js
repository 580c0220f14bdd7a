const THUMB_POINTS = 22;

/** The chart value under a point on screen, unless another object is in front of it. See the chart view's `readAlong`. */
export function readValueAt(stage, {x, y}) {
    const ray = stage.rayAt({x, y});
    const reach = ray.direction.angleTo(stage.rayAt({x: x + THUMB_POINTS, y}).direction);
    const distanceOf = (value) => value.position().distanceTo(ray.origin);
    const [value] = stage.scene
        .all('objects')
        .filter(({id, kind}) => kind === 'chart' && stage.isShown(id))
        .flatMap(({id}) => stage.viewOf(id).readAlong?.(ray, reach) ?? [])
        .sort((a, b) => a.miss - b.miss || distanceOf(a) - distanceOf(b));
    const cover = value && stage.cast(ray);
    return cover && cover.id !== value.id && cover.distance < distanceOf(value) ? undefined : value;
}
