import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ModalLayer from '@/components/ModalLayer/ModalLayer';
import { sizes } from '@/tokens';
import SheetPanel, { type SheetPanelProps } from './SheetPanel';

interface SheetProps extends Omit<SheetPanelProps, 'height' | 'onSlidOut'> {
    label: string;
    /** The height that the sheet takes at normal text size, if the window has room. */
    preferredHeight: number;
    onShow: () => void;
    onHidden: () => void;
}

/** A bottom sheet in a modal, which stays up until the panel has slid out. It opens once, as it mounts. */
export default function Sheet({
    label,
    preferredHeight,
    onShow,
    onHidden,
    ...panel
}: SheetProps): ReactElement {
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [isVisible, setVisible] = useState(true);

    // The height never depends on the content, and always leaves a strip of backdrop to tap.
    const height = Math.min(
        preferredHeight * window.fontScale + insets.bottom,
        window.height - insets.top - sizes.target,
    );

    return (
        <ModalLayer
            visible={isVisible}
            label={label}
            onRequestClose={panel.onRequestClose}
            onShow={onShow}
            onHidden={onHidden}
        >
            <SheetPanel {...panel} height={height} onSlidOut={() => setVisible(false)} />
        </ModalLayer>
    );
}
