export const EXPLANATION: readonly string[] = [
    'The large percent and the disc follow the average lunar month. The real moon speeds up and slows down, so the sky can differ by about 9 points at worst. The smaller percent comes from where the moon really is.',
    'A day is called New Moon, First Quarter, Full Moon or Last Quarter when its noon UTC is within a day of that exact moment, so two days usually share the name.',
    'The coefficient takes 70% of its scale from how well the sun and moon line up, and 30% from how near the moon is. Higher means a bigger gap between high and low water. Under 70 is Neap and over 95 is Spring.',
    'It knows nothing of your coast or the weather. The sea usually follows a day or two behind it, and it says little where there is one tide a day. It is not the official French coefficient, which runs from 20 to 120.',
    'If your safety depends on the tide, use local tide tables.',
];
