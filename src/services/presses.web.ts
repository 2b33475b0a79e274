let press: { target: Node; isCancelled: boolean } | null = null;

let keyTarget: EventTarget | null = null;

/** A held Enter would go on to press whatever its first press gave the focus to. */
function dropIfCarriedOver(key: KeyboardEvent): void {
    if (!key.repeat) {
        keyTarget = key.target;
    } else if (key.key === 'Enter' && key.target !== keyTarget) {
        key.preventDefault();
        key.stopPropagation();
    }
}

function dropIfStray(event: MouseEvent): void {
    const isOnOtherField =
        event.target instanceof HTMLInputElement && event.target !== press?.target;
    const isStray = press && (press.isCancelled || !press.target.isConnected || isOnOtherField);
    // A click by keyboard or screen reader has a count of 0, and no press of its own.
    if (event.detail > 0 && isStray) {
        event.preventDefault();
        event.stopPropagation();
    }
}

/**
 * A browser clicks whatever is under a finger when it lifts, even if that was not there when it
 * came down. This drops such a click, and one that ends a cancelled press. The mouse press
 * that it makes up with the click goes too, or it would move a slider.
 */
export function ignoreStrayClicks(): void {
    window.addEventListener(
        'pointerdown',
        ({ target }) => (press = { target: target as Node, isCancelled: false }),
        true,
    );
    window.addEventListener('keydown', dropIfCarriedOver, true);
    // Left to itself, Chromium ends a quick drag with an unseen fling, and spends the next tap on stopping it.
    window.addEventListener(
        'touchmove',
        (move) => press?.isCancelled && move.cancelable && move.preventDefault(),
        { passive: false },
    );
    window.addEventListener('mousedown', dropIfStray, true);
    window.addEventListener(
        'click',
        (click) => {
            dropIfStray(click);
            press = null;
        },
        true,
    );
}

/** A gesture has taken the press. A mouse drag that began on a button would end by clicking it. */
export function cancelPress(): void {
    press &&= { ...press, isCancelled: true };
}
