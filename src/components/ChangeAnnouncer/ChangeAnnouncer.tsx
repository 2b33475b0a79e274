import { type ReactElement, useState } from 'react';
import { Platform, Text } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { styles } from './ChangeAnnouncer.styles';

interface ChangeAnnouncerProps {
    message: string;
}

/** Has a screen reader speak `message` each time that it changes, though not at first. */
export default function ChangeAnnouncer({ message }: ChangeAnnouncerProps): ReactElement | null {
    const [firstMessage, setFirstMessage] = useState<string | null>(message);
    if (firstMessage !== null && message !== firstMessage) {
        setFirstMessage(null);
    }
    const spoken = firstMessage === null ? message : '';
    useAnnouncement(spoken);

    return Platform.OS === 'web' ? (
        <Text role="status" style={styles.unseen}>
            {spoken}
        </Text>
    ) : null;
}
