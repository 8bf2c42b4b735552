import {
  createRandom,
  createRandomShakeShape,
  REST_BEFORE_MOTION_MS,
  synthesizeShake,
  TYPICAL_SHAKE,
} from "../../../dev/fakes/motion";
import { findShakeTimes } from "../detector";

function findTriggers(shape) {
  return findShakeTimes(synthesizeShake({ ...TYPICAL_SHAKE, ...shape }, createRandom(1)));
}

/** Samples `getAcceleration(timeMs)` along z at 100 Hz. */
function sampleMotion(durationMs, getAcceleration) {
  return Array.from({ length: durationMs / 10 }, (_, index) => ({
    x: 0,
    y: 0,
    z: getAcceleration(index * 10),
    timestampMs: index * 10,
  }));
}

function createTwoShakes(pauseMs) {
  const isMoving = (timeMs) => timeMs < 600 || (timeMs >= 600 + pauseMs && timeMs < 1200 + pauseMs);
  return sampleMotion(
    2000 + pauseMs,
    (timeMs) => 1 + (isMoving(timeMs) ? 3 * Math.sin((2 * Math.PI * timeMs) / 200) : 0)
  );
}

test.each([
  ["random shakes", {}],
  [
    "the weakest and shortest shakes at 50 Hz",
    { amplitudeG: 2.8, cycleCount: 2, sampleRateHz: 50 },
  ],
])("99%% of %s trigger once within 600 ms", (_name, overrides) => {
  const random = createRandom(7);
  const triggers = Array.from({ length: 300 }, () =>
    findShakeTimes(synthesizeShake({ ...createRandomShakeShape(random), ...overrides }, random))
  );
  const detectedCount = triggers.filter(
    (times) => times.length === 1 && times[0] - REST_BEFORE_MOTION_MS <= 600
  ).length;
  expect(detectedCount).toBeGreaterThanOrEqual(297);
});

test("one long shake triggers once", () => {
  expect(findTriggers({ cycleCount: 25 })).toHaveLength(1);
});

test("a second shake inside the cooldown does not trigger", () => {
  expect(findShakeTimes(createTwoShakes(400))).toHaveLength(1);
});

test("a second shake after the cooldown triggers", () => {
  expect(findShakeTimes(createTwoShakes(1400))).toHaveLength(2);
});

test("shaking that stays under 2.5 g does not trigger", () => {
  expect(findTriggers({ amplitudeG: 2 })).toEqual([]);
});

test("a single bump does not trigger", () => {
  expect(findTriggers({ amplitudeG: 4, cycleCount: 0.5 })).toEqual([]);
});

test("picking the phone up fast, one push and one stop, does not trigger", () => {
  expect(
    findTriggers({ axis: [0, 1, 0], amplitudeG: 2.5, frequencyHz: 2.5, cycleCount: 1 })
  ).toEqual([]);
});

test("a drop onto a table, with its ringing, does not trigger", () => {
  const samples = sampleMotion(1500, (timeMs) => {
    if (timeMs < 750) {
      return timeMs < 500 ? 1 : 0;
    }
    const elapsedMs = timeMs - 750;
    return 1 + 7 * Math.exp(-elapsedMs / 60) * Math.cos((2 * Math.PI * elapsedMs) / 40);
  });
  expect(findShakeTimes(samples)).toEqual([]);
});
