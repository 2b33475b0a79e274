import { Platform, StyleSheet, type ViewStyle } from 'react-native';

export const colors = {
    screen: '#1E1E1E',
    raised: '#252525',
    card: '#363636',
    divider: '#4A4A4A',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    ripple: 'rgba(224, 224, 224, 0.2)',

    accent: '#FF4500',
    accentTint: 'rgba(255, 69, 0, 0.3)',
    /** The accent itself is under 4.5:1 as text on a raised surface. */
    accentText: '#FF8F66',
    /** Chart bars need 3:1 against a card, which the tint lacks. */
    accentMuted: '#B8765C',
    onAccent: '#1E1E1E',

    text: '#E0E0E0',
    secondaryText: '#ABABAB',
    right: '#5FD68B',
    wrong: '#FF7B7B',

    moonLit: '#F4EBD9',
    moonDark: '#121216',
    moonRim: 'rgba(244, 235, 217, 0.38)',
} as const;

export const radii = { card: 15, pill: 20, field: 7 } as const;

export const spacing = { tight: 5, gap: 10, edge: 15 } as const;

export const sizes = {
    target: 44,
    header: 55,
    tabBar: 70,
    icon: 22,
    /** The widest that content grows on a tablet. */
    column: 560,
} as const;

export const typography = StyleSheet.create({
    figure: { fontSize: 34, lineHeight: 40, fontWeight: 'bold', color: colors.text },
    title: { fontSize: 20, fontWeight: 'bold', color: colors.text },
    strong: { fontSize: 15, fontWeight: 'bold', color: colors.text },
    body: { fontSize: 15, color: colors.text },
    note: { fontSize: 13, color: colors.secondaryText },
    small: { fontSize: 12, color: colors.secondaryText },
});

export const layout = StyleSheet.create({
    /** The app is in English, so a phone set to a right-to-left language must not flip it. */
    root: { flex: 1, ...Platform.select<ViewStyle>({ native: { direction: 'ltr' } }) },
    card: {
        gap: spacing.gap,
        paddingVertical: spacing.gap,
        paddingHorizontal: spacing.edge,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    /** With `card`, for a few centred lines. */
    notice: { alignItems: 'center', paddingVertical: 25 },
    /** For a Text. */
    chip: {
        overflow: 'hidden',
        paddingVertical: spacing.tight,
        paddingHorizontal: spacing.gap,
        borderRadius: radii.card,
        backgroundColor: colors.accentTint,
        color: colors.text,
    },
    column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
    /** Two things at either end of a line, or on two lines when large text needs the room. */
    spread: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.gap,
    },
    shrink: { flexShrink: 1, minWidth: 0 },
    centredText: { textAlign: 'center' },
});
