const CLEAR_GLASS_OPACITY = 0.25;
const DARK_GLASS_OPACITY = 0.85;
const UNREFLECTED_METALNESS = 0.3;

/** Transmission needs a multisampled target, which a phone's GL lacks. Opacity stands in, the more for darker glass. */
export function glassAsOpacity(material) {
    if (material.transmission > 0) {
        const lightness = (material.color.r + material.color.g + material.color.b) / 3;
        const opacity = DARK_GLASS_OPACITY + lightness * (CLEAR_GLASS_OPACITY - DARK_GLASS_OPACITY);
        // With a map only some of the surface is glass, and the rest mustn't vanish.
        const amount = material.transmission * (material.transmissionMap ? 0.5 : 1);
        material.setValues({transmission: 0, transparent: true, depthWrite: false, opacity: material.opacity * (1 + amount * (opacity - 1))});
    }
}

/** Metal shows only what it reflects, so it would be black on a phone that can't make reflections. */
export function dullMetal(material) {
    if (material.metalness > UNREFLECTED_METALNESS) {
        material.metalness = UNREFLECTED_METALNESS;
    }
}
