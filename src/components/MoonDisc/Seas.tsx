import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { cosDeg } from '@/maths';
import { colors } from '@/tokens';
import type { Hemisphere } from '@/types/moon';
import { DEEPS, HIGHLANDS, SEAS, type Shore } from './seaShores';

interface SeasProps {
    hemisphere: Hemisphere;
    size: number;
}

interface Point {
    x: number;
    y: number;
}

/** The shores are drawn on a disc of this radius, which is then scaled. */
const RADIUS = 500;

/** The shore as seen from the Earth, moved outwards by `spread` but never past the rim. */
function project(shore: Shore, spread: number): Point[] {
    const points = Array.from({ length: shore.length / 2 }, (_, index) => {
        const [latitude, longitude] = shore.slice(2 * index, 2 * index + 2);
        return {
            x: RADIUS * cosDeg(latitude) * cosDeg(longitude - 90),
            y: -RADIUS * cosDeg(latitude - 90),
        };
    });
    return points.map((point, index) => {
        const [before, after] = [points.at(index - 1)!, points[(index + 1) % points.length]];
        const share = spread / Math.hypot(after.x - before.x, after.y - before.y);
        const x = point.x + share * (after.y - before.y);
        const y = point.y - share * (after.x - before.x);
        const inside = Math.min(1, RADIUS / Math.hypot(x, y));
        return { x: x * inside, y: y * inside };
    });
}

/** Curves from the middle of each side to the middle of the next. */
function smoothPath(points: Point[]): string {
    const at = ({ x, y }: Point): string => `${Math.round(x)} ${Math.round(y)}`;
    const middleAfter = (index: number): string => {
        const [from, to] = [points.at(index)!, points[(index + 1) % points.length]];
        return at({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
    };
    const curves = points.map((point, index) => `Q${at(point)} ${middleAfter(index)}`);
    return `M${middleAfter(-1)}${curves.join('')}Z`;
}

// Faint washes of growing size soften the shores. A blur would be redone for every new phase.
const WASHES = [
    { shores: HIGHLANDS, opacity: 0.024, spreads: [-22, -10, 0] },
    { shores: SEAS, opacity: 0.054, spreads: [-9, -2, 5, 13] },
    { shores: DEEPS, opacity: 0.045, spreads: [-16, 0, 18] },
].flatMap(({ shores, opacity, spreads }) =>
    spreads.map((spread) => ({
        opacity,
        path: shores.map((shore) => smoothPath(project(shore, spread))).join(''),
    })),
);

/** They are the dark side's own colour, so they show only where the moon is lit. */
export default function Seas({ hemisphere, size }: SeasProps): ReactElement {
    // The southern sky shows the moon upside down, not mirrored.
    const scale = ((hemisphere === 'Northern' ? 1 : -1) * size) / (2 * RADIUS);
    return (
        <G transform={`translate(${size / 2} ${size / 2}) scale(${scale})`} fill={colors.moonDark}>
            {WASHES.map(({ path, opacity }, index) => (
                <Path key={index} d={path} fillOpacity={opacity} />
            ))}
        </G>
    );
}
