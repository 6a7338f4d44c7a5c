// Hermes provides both, but React Native's types omit them.
declare function btoa(binaryText: string): string;
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

/** Passing a whole file to one `String.fromCharCode` call would overflow the stack. */
const CHUNK_SIZE_BYTES = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    // Spread syntax would run an iterator step for each byte.
    binaryText += Reflect.apply(String.fromCharCode, null, chunk) as string;
  }
  return btoa(binaryText);
}

/** The UTF-8 bytes of `text`. react-native-fs converts in JavaScript, which takes seconds for 10 MB. */
export function encodeTextAsBase64(text: string): string {
  return encodeBase64(new TextEncoder().encode(text));
}
