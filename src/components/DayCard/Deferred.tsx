import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
    children: ReactNode;
}

/** Mounts its children just after its parent, for parts that cannot be seen in the first frame. */
export default function Deferred({ children }: DeferredProps): ReactNode {
    return useDeferredValue(true, false) ? children : null;
}
