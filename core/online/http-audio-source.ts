import { downloadBytes, fillUrlTemplate, type HttpFetch } from "./http";
import type { AudioSource, ClipFiles } from "./sources";

const SIGNATURE_BYTE_COUNT = 12;

/** The formats that both platforms play. iOS picks its decoder by the file's extension. */
const AUDIO_SIGNATURES: [extension: string, signature: RegExp][] = [
  ["mp3", /^(?:ID3|\xFF[\xE2\xE3\xF2\xF3\xFA\xFB])/],
  ["m4a", /^.{4}ftyp/s],
  ["wav", /^RIFF.{4}WAVE/s],
];

function findAudioExtension(bytes: Uint8Array): string {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const match = AUDIO_SIGNATURES.find(([, signature]) => signature.test(header));
  if (!match) {
    throw new Error("The response is not MP3, M4A or WAV audio");
  }
  return match[0];
}

/** `urlTemplate` has the placeholders `{headword}` and `{accent}`. */
export function createHttpAudioSource(
  urlTemplate: string,
  fetch: HttpFetch,
  clipFiles: ClipFiles
): AudioSource {
  return {
    async fetch(headword, accent, signal) {
      const bytes = await downloadBytes(
        fetch,
        fillUrlTemplate(urlTemplate, { headword, accent }),
        signal
      );
      const fileName = `${Date.now()}-${Math.random().toString(36).slice(2)}.${findAudioExtension(bytes)}`;
      await clipFiles.write(fileName, bytes);
      return { fileName, byteCount: bytes.length };
    },
  };
}
