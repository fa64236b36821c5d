/** Longer than the 4 zero bytes that some programs write between records. */
const MIN_ZEROED_LENGTH = 16

/** True when a failed copy has left zeros, or nothing, at `offset`. */
export function isZeroed(bytes: Uint8Array, offset: number): boolean {
  return bytes
    .subarray(offset, offset + MIN_ZEROED_LENGTH)
    .every((byte) => byte === 0)
}
