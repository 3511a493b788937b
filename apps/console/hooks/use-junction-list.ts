// The Junctions tab: search, the state filter, and whatever needs attention first.
import { junctionEndpoints, junctionStates, type JunctionSummary } from '@traffic/contract/junctions';
import { searchKey } from '@traffic/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from './use-read';

type Group = ReturnType<typeof groupOf>;

const ATTENTION_FIRST: Group[] = ['fault', 'no_contact', 'manual'];
const { compare } = new Intl.Collator('tr', { numeric: true });
/** A junction of unnamed roads goes by its coordinates, which would otherwise head the list. */
const isUnnamed = (name: string) => /^-?\d+\.\d+, /.test(name);
const byName = (one: string, other: string) => Number(isUnnamed(one)) - Number(isUnnamed(other)) || compare(one, other);

function groupOf({ state, obstacle }: JunctionSummary) {
  if (obstacle === 'no_controller' || obstacle === 'draft_plan') return 'not_set_up';
  return obstacle === 'no_contact' || obstacle === 'local_control' ? obstacle : state;
}

// A priority lasts seconds, so it does not move a row from under the operator's finger.
function rankOf(junction: JunctionSummary): number {
  const group = junction.holdEndsAt && !junction.obstacle ? 'manual' : groupOf(junction);
  return ATTENTION_FIRST.includes(group) ? ATTENTION_FIRST.indexOf(group) : group === 'not_set_up' ? 4 : 3;
}

export function useJunctionList() {
  const { t } = useTranslation('junctions');
  const read = useRead(junctionEndpoints.list);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Group | 'all'>('all');

  const all = [...(read.data ?? [])].sort((one, other) => rankOf(one) - rankOf(other) || byName(one.name, other.name));
  const words = searchKey(search).split(/\s+/).filter(Boolean);
  const found = all.filter(({ name }) => words.every((word) => searchKey(name).includes(word)));
  const inGroup = (group: Group | 'all') => found.filter((junction) => group === 'all' || groupOf(junction) === group);
  const others = (['no_contact', 'local_control', 'not_set_up'] as const).filter(
    (group) => group === filter || inGroup(group).length > 0,
  );

  return {
    read,
    search,
    setSearch,
    filter,
    setFilter: (chosen: typeof filter) => setFilter(chosen),
    total: all.length,
    needAttention: all.filter((junction) => rankOf(junction) < ATTENTION_FIRST.length).length,
    shown: inGroup(filter),
    filters: (['all', ...junctionStates, ...others] as const).map((value) => ({
      value,
      label: `${t(`filters.${value}`)} (${inGroup(value).length})`,
    })),
  };
}
