let press: { target: Node; isCancelled: boolean } | null = null;

/**
 * A browser clicks whatever is under a finger when it lifts, even if that was not there when it
 * came down. This drops such a click, and one that ends a cancelled press.
 */
export function ignoreStrayClicks(): void {
    window.addEventListener(
        'pointerdown',
        ({ target }) => (press = { target: target as Node, isCancelled: false }),
        true,
    );
    window.addEventListener(
        'click',
        (click) => {
            // A click by keyboard or screen reader has a count of 0, and no press of its own.
            if (click.detail > 0 && press && (press.isCancelled || !press.target.isConnected)) {
                click.stopPropagation();
            }
            press = null;
        },
        true,
    );
}

/** A mouse drag that began on a button would end by clicking it. */
export function cancelPress(): void {
    press &&= { ...press, isCancelled: true };
}
