/** The listing that the server drew over the scene, with its progress bar and its one button. */
export function findPoster() {
    const [poster, scene, progress, status, button] = ['#poster', '#scene', 'progress', '#status', 'button'].map((name) => document.querySelector(name));

    function cover(covered) {
        poster.hidden = !covered;
        scene.inert = covered;
    }

    return {
        scene,
        hide: () => cover(false),

        showProgress(fraction) {
            if (button.hidden) {
                progress.value = fraction;
                status.textContent = fraction < 1 ? `Loading… ${Math.round(fraction * 100)}%` : 'Starting…';
            }
        },

        /** Resolves when the button is pressed. */
        async ask(label, message = '') {
            cover(true);
            progress.hidden = true;
            status.textContent = message;
            await new Promise((onclick) => Object.assign(button, {textContent: label, hidden: false, onclick}).focus());
            button.hidden = true;
            progress.hidden = false;
        },
    };
}
