import { type ReactElement, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ModalLayer from '@/components/ModalLayer/ModalLayer';
import { sizes, spacing } from '@/tokens';
import { HANDLE_HEIGHT } from './Sheet.styles';
import SheetPanel, { type SheetPanelProps } from './SheetPanel';

interface SheetProps extends Omit<SheetPanelProps, 'height' | 'onSlidOut'> {
    label: string;
    /** The height that the sheet takes at normal text size, if the window has room. */
    preferredHeight: number;
    onShow: () => void;
    onHidden: () => void;
}

/** A bottom sheet in a modal, which stays up until the panel has slid out. */
export default function Sheet({
    label,
    preferredHeight,
    onShow,
    onHidden,
    ...panel
}: SheetProps): ReactElement {
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [isVisible, setVisible] = useState(panel.isOpen);
    // `isOpen` always wins, so the late end of a slide cannot hide a sheet that has reopened.
    if (panel.isOpen && !isVisible) {
        setVisible(true);
    }

    // The height never depends on the content, and always leaves a strip of backdrop to tap.
    const height = Math.min(
        preferredHeight * window.fontScale + insets.bottom,
        window.height - insets.top - sizes.target,
    );
    const closeButton: ViewStyle = {
        position: 'absolute',
        top: window.height - height + HANDLE_HEIGHT,
        right: Math.max(insets.right, (window.width - sizes.column) / 2) + spacing.edge,
        width: sizes.target,
        height: sizes.target,
    };

    return (
        <ModalLayer
            visible={isVisible}
            label={label}
            closingArea={closeButton}
            onRequestClose={panel.onRequestClose}
            onShow={onShow}
            onHidden={onHidden}
        >
            <SheetPanel {...panel} height={height} onSlidOut={() => setVisible(false)} />
        </ModalLayer>
    );
}
