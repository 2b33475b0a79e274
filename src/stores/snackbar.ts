import { create } from 'zustand';

const TOAST_MS = 5000;

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
    useToast.setState({ message });
    clearTimeout(hideTimer);
    hideTimer = setTimeout(() => useToast.setState({ message: null }), TOAST_MS);
}
