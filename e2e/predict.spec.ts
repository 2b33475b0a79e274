import { type App, centreOf, expect, test } from './app';

async function launchAtPredict(app: App, now?: string) {
    await app.launch({ now });
    await app.goTo('Predict');
}

async function expectMoment(app: App, date: string, time: string, utc: string) {
    await expect(app.field('Date')).toHaveValue(date);
    await expect(app.field('Time')).toHaveValue(time);
    await expect(app.id('prediction-utc')).toContainText(`${utc} UTC`);
}

test.describe('in New York', () => {
    test.use({ timezoneId: 'America/New_York' });

    test('a skipped time resolves forward, in the fields too', async ({ app }) => {
        await launchAtPredict(app);
        await app.field('Date').fill('2027-03-14');
        await app.field('Time').fill('02:30');
        await expectMoment(app, '2027-03-14', '03:30', '2027-03-14 07:30');
    });

    test('a repeated time means the one still to come', async ({ app }) => {
        await launchAtPredict(app, '2027-11-07T05:30Z');
        await expectMoment(app, '2027-11-07', '01:00', '2027-11-07 06:00');
        await app.field('Time').fill('01:45');
        await expectMoment(app, '2027-11-07', '01:45', '2027-11-07 05:45');
    });
});

test.describe('in Kathmandu', () => {
    test.use({ timezoneId: 'Asia/Kathmandu' });

    test('23:30 on 31 December starts on the whole hour of the new year', async ({ app }) => {
        await launchAtPredict(app, '2027-12-31T23:30+05:45');
        await expectMoment(app, '2028-01-01', '00:00', '2027-12-31 18:15');
    });
});

test('the last minute of 2100 is allowed, and its events run on into 2101', async ({ app }) => {
    await launchAtPredict(app, '2100-12-31T23:30Z');
    await expectMoment(app, '2100-12-31', '23:59', '2100-12-31 23:59');
    await expect(app.eventRows()).toHaveText(Array(4).fill(/2101-01-/));
});

test('an empty or out-of-range entry gets a message and keeps the result', async ({
    app,
    page,
}) => {
    await launchAtPredict(app);
    await app.field('Date').fill('2030-05-05');
    for (const [field, text, message] of [
        ['Time', '', 'Enter a complete time'],
        ['Date', '', 'Enter a complete, valid date'],
        ['Date', '2101-01-01', 'Enter a complete time'],
        ['Time', '10:00', 'Choose a date no later than 2100-12-31'],
        ['Date', '1899-12-31', 'Choose a future moment'],
    ]) {
        await app.field(field).fill(text);
        await expect(page.getByRole('alert')).toHaveText(message);
        await expect(app.id('prediction-utc')).toContainText('2030-05-05 10:00 UTC');
    }
});

test('a typed date is used on Enter, with no complaint along the way', async ({ app, page }) => {
    await launchAtPredict(app);
    await app.field('Date').focus();
    await page.keyboard.type('070720');
    await expect(app.text('Press Enter when you have finished typing')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.keyboard.type('31\n');
    await expectMoment(app, '2031-07-07', '10:00', '2031-07-07 10:00');
});

test('a touch on the slider finishes a typed date', async ({ app }) => {
    await launchAtPredict(app);
    await app.field('Date').pressSequentially('0505');
    await app.field('Latitude').tap();
    await expectMoment(app, '2027-05-05', '10:00', '2027-05-05 10:00');
});

test('an arrow key changes the card at once', async ({ app }) => {
    await launchAtPredict(app);
    await app.field('Time').press('ArrowUp');
    await expectMoment(app, '2027-01-06', '11:00', '2027-01-06 11:00');
});

test('a swipe that starts on the track scrolls the page, and saves nothing', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await app.launch({ latitudeDeg: -34 });
    await app.goTo('Predict');
    const { y } = await centreOf(app.field('Latitude'));
    await app.drag({ x: 280, y }, { x: -20, y: -120 });
    await expect.poll(async () => (await centreOf(app.field('Latitude'))).y).toBeLessThan(y - 50);
    await expect(app.field('Latitude')).toHaveValue('-34');
    await expect(app.text('34° S')).toHaveCount(1);
    expect((await app.storedSettings()).latitudeDeg).toBe(-34);
});

test('a cancelled drag goes back to what is stored, and the next tap counts', async ({ app }) => {
    await app.launch({ latitudeDeg: -34 });
    await app.goTo('Predict');
    const centre = await centreOf(app.field('Latitude'));
    await app.drag(
        { ...centre, x: 130 },
        { x: 150, y: 0 },
        {
            end: 'touchCancel',
            beforeRelease: () =>
                expect(app.field('Latitude')).toHaveAttribute('aria-valuetext', /N$/),
        },
    );
    await expect(app.text('34° S')).toBeVisible();
    expect((await app.storedSettings()).latitudeDeg).toBe(-34);
    await app.field('Latitude').tap();
    await expect.poll(app.storedSettings).toMatchObject({ latitudeDeg: 0 });
});

test('the slider saves on release and on each arrow key', async ({ app, page }) => {
    await launchAtPredict(app);
    const slider = app.field('Latitude');
    await app.drag(
        await centreOf(slider),
        { x: 190, y: 0 },
        {
            beforeRelease: async () => {
                await expect(app.text('90° N')).toBeVisible();
                expect((await app.storedSettings()).latitudeDeg).toBe(0);
            },
        },
    );
    await expect.poll(app.storedSettings).toMatchObject({ latitudeDeg: 90 });
    await slider.press('ArrowLeft');
    await page.keyboard.press('ArrowLeft');
    await expect(slider).toHaveAttribute('aria-valuetext', '88° N');
    await expect.poll(app.storedSettings).toMatchObject({ latitudeDeg: 88 });
});

test('slowly typing a past date never shows the dates that it passes through', async ({
    app,
    page,
}) => {
    await launchAtPredict(app);
    await app.field('Date').fill('2027-03-14');
    await app.field('Date').blur();
    await app.field('Date').focus();
    // Either way round, this passes through a day late in 2027.
    for (const digits of ['12', '12', '2026']) {
        await page.keyboard.type(digits);
        await page.waitForTimeout(1600);
        await expect(app.id('prediction-utc')).toContainText('2027-03-14 10:00 UTC');
    }
    await app.field('Date').blur();
    await expect(page.getByRole('alert')).toHaveText('Choose a future moment');
    await expectMoment(app, '2026-12-12', '10:00', '2027-03-14 10:00');
});

test('deleting part of a typed date keeps its result', async ({ app, page }) => {
    await launchAtPredict(app);
    await app.field('Date').pressSequentially('07072031\n');
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveText('Enter a complete, valid date');
    await expectMoment(app, '', '10:00', '2031-07-07 10:00');
});

test.describe('in Paris', () => {
    test.use({ timezoneId: 'Europe/Paris' });

    test('a line says that the clock skips 02:30', async ({ app, page }) => {
        await launchAtPredict(app);
        await app.field('Date').fill('2027-03-28');
        await app.field('Time').fill('02:30');
        await expectMoment(app, '2027-03-28', '03:30', '2027-03-28 01:30');
        await expect(page.getByRole('alert')).toContainText('The clock skips 02:30');
    });
});

test.describe('on the night that London skips 01:00', () => {
    test.use({ timezoneId: 'Europe/London' });

    test('typing passes through the skipped hour, and resolves only when it is done', async ({
        app,
    }) => {
        await launchAtPredict(app);
        await app.field('Date').fill('2027-03-28');
        await app.field('Time').pressSequentially('1130');
        await app.field('Time').blur();
        await expectMoment(app, '2027-03-28', '11:30', '2027-03-28 10:30');
        await app.field('Time').pressSequentially('0115');
        await app.page.keyboard.press('Enter');
        await expectMoment(app, '2027-03-28', '02:15', '2027-03-28 01:15');
    });
});

test.describe('on the night that Berlin skips 02:00', () => {
    test.use({ timezoneId: 'Europe/Berlin' });

    test.beforeEach(async ({ app }) => {
        await launchAtPredict(app);
        await app.field('Date').fill('2027-03-28');
        await app.field('Time').fill('03:30');
        await app.field('Time').press('ArrowDown');
    });

    test('the arrow keys step over the skip both ways, and a line says why', async ({
        app,
        page,
    }) => {
        await expectMoment(app, '2027-03-28', '01:30', '2027-03-28 00:30');
        await expect(page.getByRole('alert')).toHaveText(
            'The clock skips 02:30 that day, so this is 01:30',
        );
        await page.keyboard.press('ArrowUp');
        await expectMoment(app, '2027-03-28', '03:30', '2027-03-28 01:30');
    });

    test('after a step down, a picked or typed time still resolves forward', async ({ app }) => {
        await app.field('Time').fill('02:15');
        await expectMoment(app, '2027-03-28', '03:15', '2027-03-28 01:15');
        await app.field('Time').blur();
        await app.field('Time').pressSequentially('0245\n');
        await expectMoment(app, '2027-03-28', '03:45', '2027-03-28 01:45');
    });

    test('another date keeps the time that the step landed on', async ({ app, page }) => {
        await app.field('Date').fill('2027-03-29');
        await expectMoment(app, '2027-03-29', '01:30', '2027-03-28 23:30');
        await expect(page.getByRole('alert')).toHaveCount(0);
    });
});
