const START_MARKER = [0xff, 0xd8, 0xff];
const END_MARKER = [0xff, 0xd9];

function hasMarkerAt(bytes: Uint8Array, marker: readonly number[], offset: number): boolean {
  return marker.every((byte, index) => bytes[offset + index] === byte);
}

/** False for another format, and for a JPEG that stops before its end-of-image marker. */
export function isCompleteJpeg(bytes: Uint8Array): boolean {
  return (
    hasMarkerAt(bytes, START_MARKER, 0) &&
    hasMarkerAt(bytes, END_MARKER, bytes.length - END_MARKER.length)
  );
}
