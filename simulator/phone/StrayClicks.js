/** A browser follows a tap with a click on whatever is there by then, such as a button of the screen that the tap opened. A phone does not. */
export const dropStrayClicks = () => {
    let touched = null;

    window.addEventListener('pointerdown', (event) => (touched = event.composedPath()), {capture: true});

    window.addEventListener(
        'click',
        (event) => {
            if (event.pointerType === 'touch' && !touched.includes(event.target)) {
                event.stopPropagation();
            }
        },
        {capture: true},
    );
};
