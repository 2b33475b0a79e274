import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/tokens';
import { styles } from './Notice.styles';

interface NoticeProps {
    children: ReactNode;
}

/** A roomy card of a few centred lines. */
export default function Notice({ children }: NoticeProps): ReactElement {
    return <View style={[layout.card, styles.notice]}>{children}</View>;
}
