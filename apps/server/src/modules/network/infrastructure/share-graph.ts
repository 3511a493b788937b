// Puts a graph's columns in shared memory, so that posting it to a worker copies only its names and ids.
import type { RoadGraph } from '@traffic/core/graph';

type Column = Uint8Array | Uint32Array | Float32Array | Float64Array;

function shared(column: Column): Column {
  if (column.buffer instanceof SharedArrayBuffer) return column;
  const SameKind = column.constructor as new (buffer: SharedArrayBuffer) => Column;
  const copy = new SameKind(new SharedArrayBuffer(column.byteLength));
  copy.set(column);
  return copy;
}

const withSharedColumns = <Holder extends object>(holder: Holder): Holder =>
  Object.fromEntries(
    Object.entries(holder).map(([name, value]) => [name, ArrayBuffer.isView(value) ? shared(value as Column) : value]),
  ) as Holder;

export const shareGraph = (graph: RoadGraph): RoadGraph => ({
  ...withSharedColumns(graph),
  leaving: withSharedColumns(graph.leaving),
  entering: withSharedColumns(graph.entering),
});
