// The colours of one tile's roads: a byte for each, in the road tile's order. The byte also holds the reading's age,
// so that a console without a connection still turns the road grey on time.
import { PbfReader, PbfWriter } from 'pbf';
import { isFresh, roadColours, type RoadColour } from '../display';
import { decodeRoadTile, type TileSegment } from './road-tile';

const field = { edition: 1, minute: 2, codes: 3, extraRoads: 4 };
const COLOUR_BITS = 2;

export const GREY_CODE = 0;

export const colourCode = (colour: RoadColour, ageMin = 0): number =>
  colour === 'grey' ? GREY_CODE : roadColours.indexOf(colour) | (ageMin << COLOUR_BITS);

export interface ColourTile {
  edition: string;
  /** Ages count back from this minute. Zero for a forecast, which does not fade. */
  minute: number;
  /** For the road tile's segments, and then for `extras`. */
  codes: Uint8Array;
  /** Segments too minor for this zoom's road tile, which must show all the same. */
  extras: TileSegment[];
}

export function encodeColourTile(tile: Omit<ColourTile, 'extras'> & { extraRoads?: Uint8Array }): Uint8Array {
  const writer = new PbfWriter();
  writer.writeStringField(field.edition, tile.edition);
  writer.writeVarintField(field.minute, tile.minute);
  writer.writeBytesField(field.codes, tile.codes);
  if (tile.extraRoads) writer.writeBytesField(field.extraRoads, tile.extraRoads);
  return writer.finish();
}

export const decodeColourTile = (bytes: Uint8Array): ColourTile =>
  new PbfReader(bytes).readFields<ColourTile>(
    (tag, tile, reader) => {
      if (tag === field.edition) tile.edition = reader.readString();
      else if (tag === field.minute) tile.minute = reader.readVarint();
      else if (tag === field.codes) tile.codes = reader.readBytes();
      else if (tag === field.extraRoads) tile.extras = decodeRoadTile(reader.readBytes()).segments;
    },
    { edition: '', minute: 0, codes: new Uint8Array(), extras: [] },
  );

export function colourAt({ minute, codes }: ColourTile, index: number, nowMs: number): RoadColour {
  const code = codes[index] ?? GREY_CODE;
  const faded = minute > 0 && !isFresh(minute - (code >> COLOUR_BITS), nowMs);
  return faded ? 'grey' : roadColours[code & ((1 << COLOUR_BITS) - 1)]!;
}
