const toPoint = (share) => 1 - 0.9 * share ** 1.25;

const swelling = (share) => 0.06 + 0.94 * Math.sin(Math.PI * share ** 0.75);

function pointedEnds(share, lengthInSizes) {
    const rise = Math.min(1, Math.min(share, 1 - share) * Math.max(2, lengthInSizes / 2));
    return 0.08 + 0.92 * rise * (2 - rise);
}

/**
 * A brush either sweeps `layers` along the line or `scatter`s shapes over it.
 * `profile` gives the width at a share of the line's length, and `thickness` flattens the cross-section.
 * A brush that `faces` keeps the normal of the surface that it was drawn on.
 * A layer's `finish` is 'lit', 'flat' (unlit) or 'halo', and its `grain` shades it in lengthwise streaks.
 * A scatter's `spacing` and `reach` are in sizes.
 */
export const BRUSHES = [
    {name: 'taper', label: 'Taper', profile: toPoint, layers: [{finish: 'lit', grain: 0.4}]},
    {name: 'tube', label: 'Tube', layers: [{finish: 'lit'}]},
    {name: 'ribbon', label: 'Ribbon', profile: pointedEnds, faces: true, thickness: 0.0001, layers: [{finish: 'lit'}]},
    {
        name: 'glow',
        label: 'Glow',
        layers: [
            {finish: 'flat', scale: 0.5, whiten: 0.85},
            {finish: 'halo', scale: 2.6},
        ],
    },
    {name: 'dots', label: 'Dots', scatter: {spacing: 1.7, reach: 0.5}},
    {name: 'blossom', label: 'Blossom', faces: true, scatter: {spacing: 0.3, reach: 1.2}},
    {name: 'leaves', label: 'Leaves', scatter: {spacing: 0.2, reach: 1}},
    {name: 'ink', label: 'Ink', profile: swelling, layers: [{finish: 'flat'}]},
    {name: 'marker', label: 'Marker', faces: true, thickness: 0.0001, squareEnds: true, layers: [{finish: 'flat'}]},
];

const BY_NAME = new Map(BRUSHES.map((brush) => [brush.name, brush]));

/** A brush that this version doesn't know draws as a tube. */
export const brushNamed = (name) => BY_NAME.get(name) ?? BY_NAME.get('tube');
