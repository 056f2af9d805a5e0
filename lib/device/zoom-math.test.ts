import fc from 'fast-check';
import { expect, it } from 'vitest';
import { panned, zoomed } from './zoom-math';

const frame = { width: 400, height: 800 };
const whole = { scale: 1, x: 0, y: 0 };

it('keeps the point under the fingers in place', () => {
  const { scale, x, y } = zoomed(whole, 2, { x: 100, y: 600 }, frame);
  expect([(100 - 200) * scale + x + 200, (600 - 400) * scale + y + 400]).toEqual([100, 600]);
});

it('never leaves a gap at an edge', () => {
  const move = fc.tuple(
    fc.integer({ min: 0, max: 80 }),
    fc.nat(400),
    fc.nat(800),
    fc.integer({ min: -900, max: 900 }),
  );
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const end = moves.reduce(
        (from, [tenths, x, y, drag]) =>
          panned(zoomed(from, tenths / 10, { x, y }, frame), drag, -drag, frame),
        whole,
      );
      expect(end.scale).toBeGreaterThanOrEqual(1);
      expect(Math.abs(end.x)).toBeLessThanOrEqual(200 * (end.scale - 1) + 1e-9);
      expect(Math.abs(end.y)).toBeLessThanOrEqual(400 * (end.scale - 1) + 1e-9);
    }),
    { seed: 1 },
  );
});
