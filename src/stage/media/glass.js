const CLEAR_GLASS_OPACITY = 0.35;
const DARK_GLASS_OPACITY = 0.85;
// White glass would vanish against a light backdrop.
const GLASS_SHADE = 0.45;

/** Transmission needs a multisampled target, which a phone's GL lacks. Opacity stands in, the more for darker glass. */
export function glassAsOpacity(material) {
    if (material.transmission > 0) {
        const lightness = (material.color.r + material.color.g + material.color.b) / 3;
        const opacity = DARK_GLASS_OPACITY + lightness * (CLEAR_GLASS_OPACITY - DARK_GLASS_OPACITY);
        // With a map only some of the surface is glass, and the rest mustn't vanish.
        const amount = material.transmission * (material.transmissionMap ? 0.5 : 1);
        material.color.multiplyScalar(material.transmissionMap ? 1 : 1 - amount * GLASS_SHADE);
        material.setValues({transmission: 0, transparent: true, depthWrite: false, opacity: material.opacity * (1 + amount * (opacity - 1))});
    }
}
