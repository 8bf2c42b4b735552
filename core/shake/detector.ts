import { sum } from "../sum";

const SHAKE_THRESHOLD_G = 2.5;
const SHAKE_WINDOW_MS = 500;
const SHAKE_COOLDOWN_MS = 1000;

/** A stroke is acceleration beyond this, gravity removed, in one direction along the shake's axis. */
const STROKE_THRESHOLD_G = 1.5;
/** Shorter strokes are the ringing of an impact. */
const MINIMUM_STROKE_MS = 25;
/** A hand reverses at once, whereas footsteps have pauses between their strokes. */
const MAXIMUM_REVERSAL_MS = 75;
/** There, back, and there again. */
const MINIMUM_STROKE_COUNT = 3;
/** A shake keeps to one line, whereas a running leg swings the phone through all three axes. */
const MINIMUM_AXIS_SHARE = 0.8;

/** Acceleration in g, gravity included. */
export type AccelerationSample = { x: number; y: number; z: number; timestampMs: number };

export type ShakeState = {
  window: readonly AccelerationSample[];
  lastShakingMs: number;
  /** True only for the sample that completes a new shake. */
  isTriggered: boolean;
};

export const INITIAL_SHAKE_STATE: ShakeState = {
  window: [],
  lastShakingMs: -Infinity,
  isTriggered: false,
};

function multiplyVectors(left: AccelerationSample, right: AccelerationSample): number {
  return left.x * right.x + left.y * right.y + left.z * right.z;
}

function measureMagnitude(sample: AccelerationSample): number {
  return Math.sqrt(multiplyVectors(sample, sample));
}

/** Back-and-forth motion averages to zero, so the mean of the window estimates gravity. */
function removeGravity(window: readonly AccelerationSample[]): AccelerationSample[] {
  const [meanX, meanY, meanZ] = (["x", "y", "z"] as const).map(
    (axis) => sum(window.map((sample) => sample[axis])) / window.length
  );
  return window.map(({ x, y, z, timestampMs }) => ({
    x: x - meanX,
    y: y - meanY,
    z: z - meanZ,
    timestampMs,
  }));
}

type Stroke = { direction: number; startMs: number; endMs: number };

function findStrokes(samples: AccelerationSample[], projections: number[]): Stroke[] {
  const runs: Stroke[] = [];
  samples.forEach(({ timestampMs }, index) => {
    const direction =
      Math.abs(projections[index]) > STROKE_THRESHOLD_G ? Math.sign(projections[index]) : 0;
    const currentRun = runs.at(-1);
    if (currentRun?.direction === direction) {
      currentRun.endMs = timestampMs;
    } else {
      runs.push({ direction, startMs: currentRun?.endMs ?? timestampMs, endMs: timestampMs });
    }
  });
  return runs.filter(
    ({ direction, startMs, endMs }) => direction !== 0 && endMs - startMs >= MINIMUM_STROKE_MS
  );
}

/** Counts the latest strokes that each reverse the one before without a pause. */
function countReversingStrokes(strokes: Stroke[]): number {
  const firstIndex = strokes.findLastIndex((stroke, index) => {
    const previous = strokes[index - 1];
    return (
      !previous ||
      previous.direction === stroke.direction ||
      stroke.startMs - previous.endMs > MAXIMUM_REVERSAL_MS
    );
  });
  return strokes.slice(firstIndex).length;
}

function isShaking(window: readonly AccelerationSample[]): boolean {
  if (!window.some((sample) => measureMagnitude(sample) > SHAKE_THRESHOLD_G)) {
    return false;
  }
  const motion = removeGravity(window);
  const magnitudes = motion.map(measureMagnitude);
  const peakMagnitude = Math.max(...magnitudes);
  const peak = motion[magnitudes.indexOf(peakMagnitude)];
  const projections = motion.map((sample) => multiplyVectors(sample, peak) / peakMagnitude);
  const axisShare =
    sum(projections.map((value) => value ** 2)) / sum(magnitudes.map((value) => value ** 2));
  return (
    axisShare >= MINIMUM_AXIS_SHARE &&
    countReversingStrokes(findStrokes(motion, projections)) >= MINIMUM_STROKE_COUNT
  );
}

/** The cooldown restarts while the shaking goes on, so one long shake triggers once. */
export function advanceShakeState(state: ShakeState, sample: AccelerationSample): ShakeState {
  const window = [
    ...state.window.filter(
      ({ timestampMs }) => sample.timestampMs - timestampMs <= SHAKE_WINDOW_MS
    ),
    sample,
  ];
  if (!isShaking(window)) {
    return { window, lastShakingMs: state.lastShakingMs, isTriggered: false };
  }
  const isTriggered = sample.timestampMs - state.lastShakingMs >= SHAKE_COOLDOWN_MS;
  return { window, lastShakingMs: sample.timestampMs, isTriggered };
}

/** Returns the timestamp of each trigger in a recording. */
export function findShakeTimes(samples: AccelerationSample[]): number[] {
  let state = INITIAL_SHAKE_STATE;
  return samples.flatMap((sample) => {
    state = advanceShakeState(state, sample);
    return state.isTriggered ? [sample.timestampMs] : [];
  });
}
