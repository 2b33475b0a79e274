import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement } from 'react';
import { sizes } from '@/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    color: string;
    size?: number;
}

/** Hidden from screen readers, which would otherwise read its glyph. */
export default function Icon({ name, color, size = sizes.icon }: IconProps): ReactElement {
    return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
