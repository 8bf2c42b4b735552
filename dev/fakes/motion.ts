import type { AccelerationSample } from "../../core/shake/detector";

export type Vector = [x: number, y: number, z: number];

export type ShakeShape = {
  frequencyHz: number;
  amplitudeG: number;
  cycleCount: number;
  axis: Vector;
  gravity: Vector;
  sampleRateHz: number;
};

export const TYPICAL_SHAKE: ShakeShape = {
  frequencyHz: 5,
  amplitudeG: 3,
  cycleCount: 3,
  axis: [1, 0, 0],
  gravity: [0, -1, 0],
  sampleRateHz: 50,
};

export const REST_BEFORE_MOTION_MS = 600;
const REST_AFTER_MOTION_MS = 600;
const SENSOR_RANGE_G = 4;
const NOISE_G = 0.15;
/** A sample arrives up to this share of the interval early or late. */
const JITTER_SHARE = 0.3;

/** Returns a deterministic source of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function createRandomDirection(random: () => number): Vector {
  const z = 2 * random() - 1;
  const angle = 2 * Math.PI * random();
  const radius = Math.sqrt(1 - z * z);
  return [radius * Math.cos(angle), radius * Math.sin(angle), z];
}

export function createRandomShakeShape(random: () => number): ShakeShape {
  return {
    frequencyHz: 3 + 4 * random(),
    amplitudeG: 2.8 + 2.2 * random() ** 2,
    cycleCount: 2 + 2 * random() ** 2,
    axis: createRandomDirection(random),
    gravity: createRandomDirection(random),
    sampleRateHz: 50 + 50 * random(),
  };
}

/** Samples a shake between two rests, as a noisy sensor that clips would report it. */
export function synthesizeShake(shape: ShakeShape, random: () => number): AccelerationSample[] {
  const intervalMs = 1000 / shape.sampleRateHz;
  const shakeDurationMs = (1000 * shape.cycleCount) / shape.frequencyHz;
  const sampleCount = Math.ceil(
    (REST_BEFORE_MOTION_MS + shakeDurationMs + REST_AFTER_MOTION_MS) / intervalMs
  );
  const drawSigned = (): number => 2 * random() - 1;

  return Array.from({ length: sampleCount }, (_, index) => {
    const timestampMs = (index + JITTER_SHARE * drawSigned()) * intervalMs;
    const elapsedMs = timestampMs - REST_BEFORE_MOTION_MS;
    const isMoving = elapsedMs >= 0 && elapsedMs <= shakeDurationMs;
    const acceleration = isMoving
      ? shape.amplitudeG * Math.sin((2 * Math.PI * shape.frequencyHz * elapsedMs) / 1000)
      : 0;
    const [x, y, z] = shape.axis.map((component, axisIndex) => {
      const value = component * acceleration + shape.gravity[axisIndex] + NOISE_G * drawSigned();
      return Math.max(-SENSOR_RANGE_G, Math.min(SENSOR_RANGE_G, value));
    });
    return { x, y, z, timestampMs };
  });
}
