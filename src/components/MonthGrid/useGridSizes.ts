import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOST_WEEKS } from '@/calendar/months';
import { useTextRoom } from '@/components/TextGauge/useTextRoom';
import { clamp } from '@/maths';
import { sizes, spacing } from '@/tokens';
import { CELL_BORDER } from './MonthGrid.styles';

interface GridSizes {
    cellWidth: number;
    cellHeight: number;
    discSize: number;
    /** From the foot of a cell up to its disc. */
    discInset: number;
    /** From the top of the grid down to its first week. */
    weeksTop: number;
    /** Any less, and the grid has to scroll. */
    minHeight: number;
    /** Both of these go on a view that takes all the height there is. */
    onLayout: (event: LayoutChangeEvent) => void;
    gauge: ReactElement;
}

const NUMBER_HEIGHT = 18;
const SMALLEST_DISC = 26;
const SMALLEST_INSET = 6;

/** What the header, the weekdays, the margins and the tabs usually take of the window. */
const HEIGHT_AROUND_GRID = sizes.header + 40 + sizes.tabBar;

/** Six weeks fill the screen, so a cell has the same size in every month. */
export function useGridSizes(): GridSizes {
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
    const [weeksTop, setWeeksTop] = useState(0);
    const [room, gauge] = useTextRoom();

    // On a narrow phone the grid takes some of the margin, to keep each cell a thumb wide.
    const column = Math.min(window.width - insets.left - insets.right, sizes.column);
    const cellWidth = Math.floor(clamp(sizes.target, (column - 2 * spacing.edge) / 7, column / 7));
    const numberHeight = NUMBER_HEIGHT * clamp((7 * cellWidth) / room, 1, 2);
    const leastCellHeight = Math.ceil(
        numberHeight + SMALLEST_DISC + SMALLEST_INSET + 2 * CELL_BORDER,
    );

    const height =
        measuredHeight ?? window.height - insets.top - insets.bottom - HEIGHT_AROUND_GRID;
    const cellHeight = Math.max(
        leastCellHeight,
        Math.floor(Math.min(height / MOST_WEEKS, 2.2 * cellWidth)),
    );
    const discSize = Math.min(
        Math.round(0.76 * cellWidth),
        SMALLEST_DISC + cellHeight - leastCellHeight,
    );
    return {
        cellWidth,
        cellHeight,
        discSize,
        discInset: Math.max(SMALLEST_INSET, Math.round((cellHeight - numberHeight - discSize) / 3)),
        weeksTop,
        minHeight: MOST_WEEKS * leastCellHeight,
        onLayout: ({ nativeEvent: { layout } }) => {
            // A hidden tab has no size.
            if (layout.height > 0) {
                setMeasuredHeight(layout.height);
                setWeeksTop(layout.y);
            }
        },
        gauge,
    };
}
