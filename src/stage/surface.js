/** What a stage draws on. Make it before fiber wraps the renderer: on a phone that wrapper presents after every render, offscreen ones too. */
export function createSurface(renderer, requestFrame) {
    const render = renderer.render.bind(renderer);
    return {
        renderer,
        requestFrame,
        renderTo(target, scene, camera) {
            renderer.setRenderTarget(target);
            render(scene, camera);
            renderer.setRenderTarget(null);
        },
    };
}
