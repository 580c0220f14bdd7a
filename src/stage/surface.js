/** What a stage draws on. Make it before fiber wraps the renderer: on a phone that wrapper presents after every render, offscreen ones too. */
export function createSurface(renderer, requestFrame) {
    const render = renderer.render.bind(renderer);
    const gl = renderer.getContext();
    return {
        renderer,
        requestFrame,
        // expo-gl's isContextLost is always false, but a context that is gone answers nothing.
        isLost: () => [null, undefined].includes(gl.getParameter(gl.UNPACK_FLIP_Y_WEBGL)),
        renderTo(target, scene, camera) {
            renderer.setRenderTarget(target);
            render(scene, camera);
            renderer.setRenderTarget(null);
        },
    };
}
