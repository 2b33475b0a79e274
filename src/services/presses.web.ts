interface Press {
    target: Node;
    x: number;
    y: number;
    isCancelled?: boolean;
    isUnscrollable?: boolean;
}

/** A finger that has slipped no further may still be tapping. */
const TAP_SLIP_POINTS = 10;

let press: Press | null = null;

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
    // A field that the finger did not come down on: it was held inert then, as after Change, or
    // has moved there since. No field is a Tappable, so the rule on double taps does not cover it.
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
 * Unless its first move is prevented, Chromium ends a quick drag with an unseen fling, and spends
 * the next tap on stopping it.
 */
function preventFling(move: TouchEvent): void {
    const { clientX, clientY } = move.changedTouches[0];
    const isDrag =
        press?.isCancelled ||
        (press?.isUnscrollable &&
            Math.hypot(clientX - press.x, clientY - press.y) > TAP_SLIP_POINTS);
    if (isDrag && move.cancelable) {
        move.preventDefault();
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
        ({ target, x, y }) => (press = { target: target as Node, x, y }),
        true,
    );
    window.addEventListener('keydown', dropIfCarriedOver, true);
    window.addEventListener('touchmove', preventFling, { passive: false });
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

/** The touch began where nothing scrolls, so its drag need not wait for a gesture, which can start a move late. */
export function noteUnscrollableTouch(): void {
    press &&= { ...press, isUnscrollable: true };
}
