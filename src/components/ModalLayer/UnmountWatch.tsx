import { useLayoutEffect } from 'react';

interface UnmountWatchProps {
    /** Must stay the same function. */
    onUnmount: () => void;
}

export default function UnmountWatch({ onUnmount }: UnmountWatchProps): null {
    useLayoutEffect(() => onUnmount, [onUnmount]);
    return null;
}
