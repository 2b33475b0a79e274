import * as fc from 'fast-check';
import { acceptPress, noteTouchStart } from './doubleTaps';

let time = 0;

function tap({ gapMs, heldMs = 0, x = 100, isRepeatable = false }) {
    noteTouchStart({ timeStamp: (time += gapMs) });
    const nativeEvent = { pageX: x, pageY: 100 };
    return acceptPress({ nativeEvent, timeStamp: (time += heldMs) }, isRepeatable);
}

const upTo = (max: number) => fc.integer({ min: 1, max });
const touches = fc.array(fc.record({ gapMs: upTo(700), heldMs: upTo(700), x: upTo(60) }));

test('a steady run of taps counts once in every 350 ms', () => {
    fc.assert(
        fc.property(upTo(700), (gapMs) => {
            tap({ gapMs: 1000 });
            const counted = Array.from({ length: 40 }, () => tap({ gapMs })).filter(Boolean);
            expect(counted).toHaveLength(Math.floor(40 / Math.ceil(351 / gapMs)));
        }),
    );
});

test('whatever went before, a tap after a pause counts, and so does each after a repeatable one', () => {
    fc.assert(
        fc.property(touches, touches, (before, after) => {
            before.forEach(tap);
            const run = [{ gapMs: 351 }, ...after];
            expect(run.map((touch) => tap({ ...touch, isRepeatable: true }))).not.toContain(false);
        }),
    );
});

test('a press that has a place but no touch of its own counts', () => {
    tap({ gapMs: 1000, heldMs: 80 });
    const nativeEvent = { pageX: 100, pageY: 100 };
    expect(acceptPress({ nativeEvent, timeStamp: time + 100 })).toBe(true);
});
