import {
    FULLEST_NIGHTS,
    localMinutesFrom,
    plain,
    TRICKY_CARDS,
    WORKED_DAYS,
    WORKED_SHORE_LINES,
    WORKED_SPRING_TIDES,
} from '../test/cases';
import { type App, centreOf, expect, test } from './app';

async function expectFigures(app: App, name: string, percent: number, coefficient: number) {
    await expect(app.id('day-card-name')).toHaveText(name);
    await expect(app.id('day-card-percent')).toHaveText(`${percent}%`);
    await expect(app.id('day-card-coefficient')).toHaveText(`${coefficient}`);
}

for (const { date, name, percent, coefficient } of WORKED_DAYS) {
    test(`worked day ${date}`, async ({ app }) => {
        await app.launchAtCard(date);
        await expectFigures(app, name, percent, coefficient);
    });
}

test('days that other moon apps get wrong', async ({ app }) => {
    for (const { date, name, percent, note, eventAt } of TRICKY_CARDS) {
        await app.launchAtCard(date);
        await expect(app.id('day-card-name')).toHaveText(name);
        if (percent) await expect(app.id('day-card-percent')).toHaveText(percent);
        if (note) await expect(app.id('day-card-notes')).toContainText(note);
        if (eventAt) {
            const shown = name.endsWith('Moon')
                ? app.id('day-card-notes')
                : app.id('phase-row').first();
            expect(localMinutesFrom(await shown.innerText(), eventAt)).toBeLessThanOrEqual(2);
        }
    }
});

for (const { date, zone, rows } of WORKED_SPRING_TIDES) {
    test.describe(() => {
        test.use({ timezoneId: zone });
        test(`worked spring tides on ${date} in ${zone}`, async ({ app }) => {
            await app.launchAtCard(date);
            const shown = await app.id('spring-tide').allInnerTexts();
            expect(shown.map(plain)).toEqual(rows);
        });
    });
}

for (const { date, zone, line } of WORKED_SHORE_LINES) {
    test.describe(() => {
        test.use({ timezoneId: zone });
        test(`worked shore line on ${date} in ${zone}`, async ({ app }) => {
            await app.launchAtCard(date);
            await expect(app.id('day-card-shore')).toHaveText(line);
        });
    });
}

for (const { date, zone, night } of FULLEST_NIGHTS) {
    test.describe(() => {
        test.use({ timezoneId: zone });
        test(`the fullest night on ${date} in ${zone}`, async ({ app }) => {
            await app.launchAtCard(date);
            const notes = plain(await app.id('day-card-notes').innerText());
            expect(/Fullest night: (.*)/.exec(notes)?.[1]).toBe(night);
        });
    });
}

test.describe(() => {
    test.use({ locale: 'en-US', timezoneId: 'America/New_York' });
    test('in en-US the month comes before the day, and times are by the 12-hour clock', async ({
        app,
    }) => {
        await app.launchAtCard('2027-01-22');
        await expect(app.id('day-card-date')).toHaveText('Fri, January 22, 2027');
        await expect(app.id('day-card-notes')).toContainText(/ 7:1[78]\u00A0AM\syour time/);
    });
});

for (const [locale, date, title, month] of [
    ['pl-PL', '2019-12-24', '24 grudnia', 'grudzień 2019'],
    ['ru-RU', '2024-06-09', '9 июня', 'июнь 2024'],
    ['fi-FI', '2026-09-28', '28. syyskuuta', 'syyskuu 2026'],
    ['cs-CZ', '2024-06-09', '9. června', 'červen 2024'],
    ['ja-JP', '2027-01-22', '2027年1月22日', '2027年1月'],
]) {
    test.describe(() => {
        test.use({ locale });
        test(`in ${locale} dates have the language's own order and case`, async ({ app }) => {
            await app.launchAtCard(date);
            await expect(app.id('day-card-date')).toContainText(title);
            await expect(app.heading).toContainText(month);
        });
    });
}

for (const locale of ['fa-IR', 'ar-SA', 'th-TH']) {
    test.describe(() => {
        test.use({ locale });
        test(`with an Intl like Hermes's, ${locale} has Gregorian dates in 0–9`, async ({
            app,
            page,
        }) => {
            await page.addInitScript(`{
                const Real = Intl.DateTimeFormat;
                delete Real.prototype.formatRange;
                Intl.DateTimeFormat = function (locale, { calendar, numberingSystem, ...options } = {}) {
                    return new Real(locale, options);
                };
            }`);
            await app.launchAtCard('2027-01-22');
            await expect(app.id('day-card-date')).toContainText(/22 \D+ 2027$/);
            await expect(app.id('spring-tide').first()).toContainText(/ 22 .+ – .+ 24 /);
            expect(await page.locator('body').innerText()).not.toMatch(/(?![0-9])\p{Nd}/u);
        });
    });
}

test('a month that starts on Sunday has six rows', async ({ app }) => {
    await app.launch({ now: '2027-08-14T12:00Z' });
    await app.goTo('Calendar');
    const places = await Promise.all((await app.cells().all()).map(centreOf));
    expect(new Set(places.map(({ y }) => y)).size).toBe(6);
    expect(places[0].x).toBe(Math.max(...places.map(({ x }) => x)));
});

test.describe(() => {
    test.use({ timezoneId: 'Pacific/Pago_Pago' });
    test('far west of UTC, a tap opens its own day, and events have their local date', async ({
        app,
    }) => {
        await app.launchAtCard('2024-09-28');
        await app.expectCardOn('2024-09-28');
        await expectFigures(app, 'Waning Crescent', 21, 78);
        await app.launchAtCard('2027-03-22');
        await expect(app.id('day-card-notes')).toContainText(/23:44\syour time, Sun,? 21 Mar/);
    });
});

test.describe(() => {
    test.use({ timezoneId: 'Asia/Bangkok' });
    test('dates before 1970 hold in a zone that kept local mean time', async ({ app }) => {
        await app.launchAtCard('1900-01-31');
        await expectFigures(app, 'New Moon', 1, 119);
    });
});

test.describe(() => {
    test.use({ timezoneId: 'America/Santiago' });
    test('no day is lost where midnight is skipped', async ({ app }) => {
        await app.launch({ now: '2026-09-06T04:00Z' });
        await app.goTo('Calendar');
        await expect(app.cells()).toHaveCount(30);
        expect((await centreOf(app.cell('2026-09-06'))).x).toBeCloseTo(
            (await centreOf(app.text('Sun'))).x,
            0,
        );
    });
});

for (const [locale, january] of [
    ['th-TH', 'มกราคม'],
    ['fa-IR', 'ژانویه'],
    ['ar-EG', 'يناير'],
    ['de-DE', 'Januar'],
]) {
    test.describe(() => {
        test.use({ locale });
        test(`${locale} has Gregorian January 2027 and the digits 0–9`, async ({ app, page }) => {
            await app.launchAtCard('2027-01-22');
            await expect(app.id('go-to-month')).toHaveText(new RegExp(`^${january}\\D* 2027$`));
            await expect(app.id('day-card-date')).toContainText(new RegExp(`22\\.? \\D+ 2027$`));
            await expect(app.cell('2027-01-22')).toHaveAccessibleName(
                new RegExp(`22\\.? ${january}`),
            );
            await expectFigures(app, 'Full Moon', 100, 119);
            expect(await page.locator('body').innerText()).not.toMatch(/(?![0-9])\p{Nd}/u);
        });
    });
}

for (const locale of ['ja-JP', 'lt-LT', 'vi-VN', 'pt-PT', 'ar-EG']) {
    test.describe(() => {
        test.use({ locale, viewport: { width: 320, height: 568 } });
        test(`in ${locale} the strip keeps one row`, async ({ app }) => {
            await app.launchAtCard('2027-01-22');
            const days = await Promise.all((await app.button(/^Coefficient/).all()).map(centreOf));
            expect(days.map(({ y }) => y)).toEqual(Array(7).fill(days[0].y));
        });
    });
}
