import { type ReactElement, useCallback, useState } from 'react';
import ModalLayer from '@/components/ModalLayer/ModalLayer';
import SheetPanel, { type SheetPanelProps } from './SheetPanel';

interface SheetProps extends Omit<SheetPanelProps, 'onSlidOut'> {
    label: string;
    onShow: () => void;
    onHidden: () => void;
}

/** A bottom sheet in a modal, which stays up until the panel has slid out. */
export default function Sheet({ label, onShow, onHidden, ...panel }: SheetProps): ReactElement {
    const [isVisible, setVisible] = useState(panel.isOpen);
    // `isOpen` always wins, so the late end of a slide cannot hide a sheet that has reopened.
    if (panel.isOpen && !isVisible) {
        setVisible(true);
    }
    const hide = useCallback(() => setVisible(false), []);

    return (
        <ModalLayer
            visible={isVisible}
            label={label}
            onRequestClose={panel.onRequestClose}
            onShow={onShow}
            onHidden={onHidden}
        >
            <SheetPanel {...panel} onSlidOut={hide} />
        </ModalLayer>
    );
}
