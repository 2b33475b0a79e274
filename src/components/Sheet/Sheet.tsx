import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ModalLayer from '@/components/ModalLayer/ModalLayer';
import { sizes, spacing } from '@/tokens';
import { HANDLE_HEIGHT, styles } from './Sheet.styles';
import SheetPanel, { type SheetPanelProps } from './SheetPanel';

interface SheetProps extends Omit<SheetPanelProps, 'height' | 'onSlidOut' | 'onTapOutside'> {
    label: string;
    /** The height that the sheet takes at normal text size, if the window has room. */
    preferredHeight: number;
    onShow: () => void;
    onHidden: () => void;
}

interface Point {
    x: number;
    y: number;
}

/** A bottom sheet in a modal, which stays up until the panel has slid out. */
export default function Sheet({
    label,
    preferredHeight,
    onShow,
    onHidden,
    isOpen,
    onRequestClose,
    ...panel
}: SheetProps): ReactElement {
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [isVisible, setVisible] = useState(isOpen);
    const [tapOutside, setTapOutside] = useState<Point | null>(null);
    // `isOpen` always wins, so the late end of a slide cannot hide a sheet that has reopened.
    if (isOpen && !isVisible) {
        setVisible(true);
        setTapOutside(null);
    }

    // The height never depends on the content, and always leaves a strip of backdrop to tap.
    const height = Math.min(
        preferredHeight * window.fontScale + insets.bottom,
        window.height - insets.top - sizes.target,
    );
    // A double tap that closes the sheet was either outside it or on the button at its top right.
    const rightEdge = Math.min(window.width - insets.right, (window.width + sizes.column) / 2);
    const closingTap = tapOutside ?? {
        x: rightEdge - spacing.edge - sizes.target / 2,
        y: window.height - height + HANDLE_HEIGHT + sizes.target / 2,
    };

    function closeByTap({ nativeEvent }: GestureResponderEvent): void {
        setTapOutside({ x: nativeEvent.pageX, y: nativeEvent.pageY });
        onRequestClose();
    }

    return (
        <ModalLayer
            visible={isVisible}
            label={label}
            closingArea={[styles.aroundTap, { left: closingTap.x, top: closingTap.y }]}
            onRequestClose={onRequestClose}
            onShow={onShow}
            onHidden={onHidden}
        >
            <SheetPanel
                {...panel}
                isOpen={isOpen}
                onRequestClose={onRequestClose}
                height={height}
                onTapOutside={closeByTap}
                onSlidOut={() => setVisible(false)}
            />
        </ModalLayer>
    );
}
