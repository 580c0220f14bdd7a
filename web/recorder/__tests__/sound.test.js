import {makeVideo} from '../../../test/support/videoFixture.js';
import {bytesSource} from 'core/media/sources';
import {SAMPLE_RATE, openSound} from '../openSound';
import {createVideoClocks} from '../videoClocks';

function clockAfter(reports, loopSeconds = Infinity) {
    const clocks = createVideoClocks();
    for (const [now, seconds, isRunning = true] of reports) {
        clocks.hear(now, [['video', {seconds, isRunning, isHeard: true}]]);
        clocks.byId.get('video').loopSeconds = loopSeconds;
    }
    return clocks.byId.get('video');
}

// prettier-ignore
test.each([
    ['runs evenly through late reports', [[0, 5], [0.4, 5.25], [0.5, 5.5], [0.9, 5.75]], Infinity, 1, 6, true],
    ['runs evenly round a loop', [[0, 1.5], [0.55, 1.95], [0.7, 0.1]], 2, 1, 0.5, true],
    ['follows a restart', [[0, 5], [0.5, 0]], Infinity, 1, 0.5, true],
    ['holds at a pause', [[0, 5], [0.5, 5.5, false]], Infinity, 1, 5.5, false],
    ['goes on after a pause', [[0, 5, false], [3, 5]], Infinity, 3.5, 5.5, true],
    ['stops when the player falls silent', [[0, 5]], Infinity, 9, 6, false],
])('a video’s clock %s', (_name, reports, loopSeconds, now, time, isHeard) => {
    const clock = clockAfter(reports, loopSeconds);
    expect([clock.timeAt(now), clock.isHeard(now)]).toEqual([expect.closeTo(time, 6), isHeard]);
});

test('a tone keeps its pitch, with no click between frames or packets, after a jump back too, and ends in silence', async () => {
    const {size, read} = bytesSource(await makeVideo({tone: 440}));
    const sound = await openSound({size, read: (start, end) => read(start, end - start)});
    async function worstError(frame, levelAt) {
        const mix = new Float32Array((2 * SAMPLE_RATE) / 30);
        await sound.mixInto(mix, frame / 30);
        return Math.max(...mix.map((level, at) => Math.abs(level - levelAt(frame / 30 + Math.floor(at / 2) / SAMPLE_RATE))));
    }
    for (const frame of [10, 11, 12, 13, 14, 0, 1, 28]) {
        expect(await worstError(frame, (time) => 0.5 * Math.sin(2 * Math.PI * 440 * time))).toBeLessThan(0.002);
    }
    expect(await worstError(31, () => 0)).toBe(0);
    await sound.close();
});
