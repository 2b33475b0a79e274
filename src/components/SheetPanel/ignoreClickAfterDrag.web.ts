/** A mouse drag that began on a button would end by clicking it. */
export function ignoreClickAfterDrag(): void {
    const stop = (click: MouseEvent): void => click.stopPropagation();
    window.addEventListener('click', stop, true);
    setTimeout(() => window.removeEventListener('click', stop, true));
}
