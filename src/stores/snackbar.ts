import { create } from 'zustand';

const SHOWN_MS = 5000;

export const useSnackbar = create<{ message: string | null }>(() => ({ message: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showSnackbar(message: string): void {
    useSnackbar.setState({ message });
    clearTimeout(hideTimer);
    hideTimer = setTimeout(() => useSnackbar.setState({ message: null }), SHOWN_MS);
}
