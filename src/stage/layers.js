/** What the scene's objects are made of. Only this is measured, picked and outlined. */
export const SOLID = 0;
/** Stands for something unseen, such as a light. Drawn and picked only while editing. */
export const MARKER = 1;
/** Always drawn and never touched, such as a glow. */
export const DECOR = 2;
/** Drawn only while editing and never touched, such as a light's rays. */
export const GUIDE = 3;

export function putOnLayer(object3d, layer) {
    object3d.traverse((part) => part.layers.set(layer));
    return object3d;
}
