const MAXIMUM_RESPONSE_BYTE_COUNT = 1_000_000;

/** The part of `fetch` in use. `expo/fetch` and Node's `fetch` both provide it. */
export type HttpFetch = (
  url: string,
  options: { signal: AbortSignal; credentials: "omit" }
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

/** Replaces each `{name}` in `template` with the percent-encoded value. */
export function fillUrlTemplate(template: string, values: Record<string, string>): string {
  return Object.entries(values).reduce(
    (url, [name, value]) => url.split(`{${name}}`).join(encodeURIComponent(value)),
    template
  );
}

/** Reads the body as a stream, so an oversized response is dropped before it is all in memory. */
export async function downloadBytes(
  fetch: HttpFetch,
  url: string,
  signal: AbortSignal
): Promise<Uint8Array> {
  const { status, body } = await fetch(url, { signal, credentials: "omit" });
  if (status !== 200 || !body) {
    await body?.cancel();
    throw new Error(`Expected status 200 with a body, received ${status}`);
  }
  const reader = body.getReader();
  const bytes = new Uint8Array(MAXIMUM_RESPONSE_BYTE_COUNT);
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (byteCount + chunk.value.length > MAXIMUM_RESPONSE_BYTE_COUNT) {
      await reader.cancel();
      throw new Error(`The response exceeds ${MAXIMUM_RESPONSE_BYTE_COUNT} bytes`);
    }
    bytes.set(chunk.value, byteCount);
    byteCount += chunk.value.length;
  }
  return bytes.slice(0, byteCount);
}
