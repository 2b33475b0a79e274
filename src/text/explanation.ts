import type { PhaseName } from '@/types/moon';

// None names a side, since the south sees the moon the other way round.
const PHASE_MEANINGS: Record<PhaseName, string> = {
    'New Moon': '“New” means we see little or none of the moon’s sunlit side.',
    'Waxing Crescent':
        '“Waxing” means the lit part is growing; “crescent” means less than half lit.',
    'First Quarter':
        '“First Quarter” means a quarter through the moon’s cycle, when it looks roughly half lit.',
    'Waxing Gibbous':
        '“Waxing” means the lit part is growing; “gibbous” means between half lit and full.',
    'Full Moon': '“Full” means we see all, or nearly all, of the moon’s sunlit side.',
    'Waning Gibbous':
        '“Waning” means the lit part is shrinking; “gibbous” means between half lit and full.',
    'Last Quarter':
        '“Last Quarter” means three quarters through the moon’s cycle, when it looks roughly half lit.',
    'Waning Crescent':
        '“Waning” means the lit part is shrinking; “crescent” means less than half lit.',
};

/** bench/accuracy measures how far the days can be trusted. */
export function explanationOf(phaseName: PhaseName, skyPercent: number): string[] {
    return [
        'The coefficient is a rough score for tide strength. If your safety depends on the tide, use local tide tables.',
        '“Spring” isn’t the season: it means higher high water and lower low water. “Neap” is the opposite.',
        'The underlined days usually catch the fortnight’s biggest tide, but some coasts differ. The underline says little where there’s one tide a day.',
        'The score is 70% sun–moon alignment, 30% the moon’s nearness. It ignores equinoxes, and isn’t France’s official scale.',
        `${PHASE_MEANINGS[phaseName]} Percent lit follows the average lunar month. In the sky at the time above: ${skyPercent}% lit.`,
    ];
}
