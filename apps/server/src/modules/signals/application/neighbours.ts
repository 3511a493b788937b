// Tells each junction's adaptive control which neighbours send it platoons.
import { followRoad } from '@traffic/core/graph';
import { groupsOfApproach } from '@traffic/core/plans';
import { PLATOON_RANGE_M } from '@traffic/core/signals';
import type { Network } from '../../network';
import type { RunningJunction } from '../domain/running-junction';
import type { JunctionBoard } from './junction-board';

interface StopLine {
  junctionId: string;
  approach: number;
}

/** An approach, and the stop line before it along the same road. */
interface Feed {
  approach: number;
  from: StopLine;
  distanceM: number;
}

export function neighbourLinker(network: Network, board: JunctionBoard) {
  let known: { version: number; stopLines: Map<number, StopLine>; feeds: Map<string, Feed[]> } | undefined;

  function currentMap() {
    if (known?.version === network.version) return known;
    const stopLines = new Map<number, StopLine>();
    for (const { id: junctionId, approaches } of network.junctions()) {
      approaches.forEach(
        ({ segments: [last] }, approach) => last !== undefined && stopLines.set(last, { junctionId, approach }),
      );
    }
    return (known = { version: network.version, stopLines, feeds: new Map() });
  }

  function feedsOf({ site }: RunningJunction): Feed[] {
    const [{ graph }, { stopLines, feeds }] = [network, currentMap()];
    const found =
      feeds.get(site.id) ??
      site.approaches.flatMap(({ segments: [last] }, approach) => {
        if (last === undefined) return [];
        let distanceM = graph.lengthM[last]!;
        for (const segment of followRoad(graph, last, 'upstream', PLATOON_RANGE_M)) {
          const from = stopLines.get(segment);
          if (from)
            return from.junctionId !== site.id && distanceM <= PLATOON_RANGE_M ? [{ approach, from, distanceM }] : [];
          distanceM += graph.lengthM[segment]!;
        }
        return [];
      });
    feeds.set(site.id, found);
    return found;
  }

  /** The map does not say which signal group turns where, so only traffic that comes straight on is announced. */
  return (junction: RunningJunction): void => {
    const links = feedsOf(junction).flatMap(({ approach, from, distanceM }) => {
      const neighbour = board.get(from.junctionId);
      const [group] = neighbour?.hasLiveSensing ? groupsOfApproach(neighbour.plan, from.approach) : [];
      return neighbour && group !== undefined ? [{ approach, from: neighbour.watch.control, group, distanceM }] : [];
    });
    junction.watch.control.setUpstream(links);
  };
}
