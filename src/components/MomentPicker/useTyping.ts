import { type KeyboardEvent, useRef } from 'react';
import type { EditStage } from '@/hooks/useFutureMoment';

interface Typing {
    onKeyDown: (event: KeyboardEvent) => void;
    /** The stage of the change that has just happened. */
    takeStage: () => EditStage;
    /** Ends the typing, and says whether there was any. */
    finish: () => boolean;
}

/** After this long without a key, the next one starts a new edit. */
const PAUSE_MS = 1500;

/** A browser reports a whole date after every key. This tells those apart from a finished choice. */
export function useTyping(): Typing {
    const typing = useRef<{ lastKeyAt: number; stage: EditStage } | null>(null);
    return {
        onKeyDown({ key, timeStamp }) {
            const last = typing.current;
            const continues =
                last &&
                timeStamp - last.lastKeyAt < PAUSE_MS &&
                !['Backspace', 'Delete'].includes(key);
            typing.current = { lastKeyAt: timeStamp, stage: continues ? last.stage : 'firstKey' };
        },
        takeStage() {
            const stage = typing.current?.stage ?? 'done';
            typing.current &&= { ...typing.current, stage: 'laterKey' };
            return stage;
        },
        finish() {
            const wasTyping = typing.current !== null;
            typing.current = null;
            return wasTyping;
        },
    };
}
