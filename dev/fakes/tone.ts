const SAMPLE_RATE_HZ = 16_000;
const WAV_HEADER_BYTE_COUNT = 44;

type Tone = { durationMs: number; amplitude: number; silenceMs: number };

/** Returns a 440 Hz tone between two silences, as a mono 16-bit WAV file. */
export function createToneFile({
  durationMs,
  amplitude,
  silenceMs,
}: Tone): Uint8Array<ArrayBuffer> {
  const sampleCount = ((durationMs + 2 * silenceMs) * SAMPLE_RATE_HZ) / 1000;
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT + 2 * sampleCount);
  const view = new DataView(bytes.buffer);
  const writeText = (offset: number, text: string): void =>
    bytes.set(
      [...text].map((letter) => letter.charCodeAt(0)),
      offset
    );

  writeText(0, "RIFF");
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, "WAVEfmt ");
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, 2 * SAMPLE_RATE_HZ, true); // Bytes per second
  view.setUint16(32, 2, true); // Bytes per frame
  view.setUint16(34, 16, true); // Bits per sample
  writeText(36, "data");
  view.setUint32(40, 2 * sampleCount, true);

  for (let index = 0; index < sampleCount; index++) {
    const timeMs = (1000 * index) / SAMPLE_RATE_HZ;
    const isSounding = timeMs >= silenceMs && timeMs < silenceMs + durationMs;
    const value = isSounding ? amplitude * Math.sin((2 * Math.PI * 440 * timeMs) / 1000) : 0;
    view.setInt16(WAV_HEADER_BYTE_COUNT + 2 * index, value * 32_767, true);
  }
  return bytes;
}
