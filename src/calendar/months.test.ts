import { DAY_MS, epochDay } from '@test/oracle';
import { clock } from '@/services/clock';
import { dateOfDay, weekdayOf } from './days';
import { localDayOf } from './localTime';
import { canStepMonth, daysOf, MOST_WEEKS, stepMonth, viewOfMonth } from './months';

test('the 2,412 months hold every day once, each in its month and under its weekday', () => {
    let view = viewOfMonth(epochDay('1900-01-01'));
    let expectedDay = epochDay('1900-01-01');
    const misplaced = [];
    for (let count = 1; count <= 2412; count++, view = stepMonth(view, 1)) {
        const days = daysOf(view);
        expect(weekdayOf(days[0]) + days.length).toBeLessThanOrEqual(7 * MOST_WEEKS);
        for (const [index, day] of days.entries()) {
            const date = new Date(day * DAY_MS);
            const isRight =
                day === expectedDay++ &&
                date.getUTCDay() === (weekdayOf(day) + 1) % 7 &&
                date.getUTCFullYear() === view.year &&
                date.getUTCMonth() + 1 === view.month &&
                date.getUTCDate() === index + 1 &&
                date.getUTCDate() === dateOfDay(day).day;
            if (!isRight) misplaced.push(date);
        }
    }
    expect(misplaced).toEqual([]);
    expect(expectedDay).toBe(epochDay('2101-01-01'));
});

test('months stop at the ends of the range', () => {
    expect(canStepMonth({ year: 1900, month: 1 }, -1)).toBe(false);
    expect(canStepMonth({ year: 1900, month: 2 }, -1)).toBe(true);
    expect(canStepMonth({ year: 2100, month: 12 }, 1)).toBe(false);
    expect(canStepMonth({ year: 2100, month: 11 }, 1)).toBe(true);
    expect(stepMonth({ year: 2100, month: 12 }, 1)).toMatchObject({ year: 2100, month: 12 });
});

test.each([
    ['0050-06-15', 1900, 1],
    ['1899-12-31', 1900, 1],
    ['2101-01-01', 2100, 12],
])('a clock at %s opens the nearest month in range', (date, year, month) => {
    expect(viewOfMonth(localDayOf(new Date(date), clock.zone()))).toEqual({
        year,
        month,
        selectedDay: null,
    });
});

test.each([
    ['Pacific/Kiritimati', '2027-01-23'],
    ['Pacific/Pago_Pago', '2027-01-21'],
])('the local day in %s', (zone, date) => {
    setTimeZone(zone);
    expect(localDayOf(new Date('2027-01-22T10:30Z'), clock.zone())).toBe(epochDay(date));
});
