/** In shared memory, so that posting a graph to a worker copies only its road names. */
export const sharedColumn = <Column>(
  Kind: { new (buffer: SharedArrayBuffer): Column; BYTES_PER_ELEMENT: number },
  length: number,
) => new Kind(new SharedArrayBuffer(length * Kind.BYTES_PER_ELEMENT));
