import { EMPTY_CLUSTER_RECORD, getLaterEdit, type ClusterRecord } from './faceRecords';

interface ResolvedCluster {
  clusterId: string;
  /** Shared by the clusters that the merge pass joined, which have one centroid. */
  centroidId: string;
  /** Shared by those, and by the clusters that the user merged with them. */
  personId: string;
  label: string | null;
  isHidden: boolean;
}

interface Group {
  /** The lowest of `clusterIds`. */
  id: string;
  clusterIds: string[];
  separatedIds: string[];
  label: ClusterRecord['label'];
  isHidden: ClusterRecord['isHidden'];
}

function listManualMergeIds({ manualMerges }: ClusterRecord, isMerged: boolean): string[] {
  return Object.keys(manualMerges).filter((id) => manualMerges[id]?.value === isMerged);
}

/** The clusters whose merge with this one the user undid. */
export function listSeparatedIds(record: ClusterRecord): string[] {
  return listManualMergeIds(record, false);
}

/** Another device can name or separate two clusters while the merge pass of this one joins them. */
function contradictsUser(first: Group, second: Group): boolean {
  const labels = [first.label?.value, second.label?.value];
  return (
    (labels.every(Boolean) && labels[0] !== labels[1]) ||
    first.separatedIds.some((id) => second.clusterIds.includes(id)) ||
    second.separatedIds.some((id) => first.clusterIds.includes(id))
  );
}

function combineGroups(first: Group, second: Group): Group {
  return {
    id: first.id < second.id ? first.id : second.id,
    clusterIds: [...first.clusterIds, ...second.clusterIds],
    separatedIds: [...first.separatedIds, ...second.separatedIds],
    label: getLaterEdit(first.label, second.label),
    isHidden: getLaterEdit(first.isHidden, second.isHidden),
  };
}

/** Returns the person of each cluster that `records` mention. Any other cluster is a person of its own. */
export function resolvePeople(records: ReadonlyMap<string, ClusterRecord>): ResolvedCluster[] {
  const groups = new Map<string, Group>();

  function getGroup(id: string): Group {
    const record = records.get(id) ?? EMPTY_CLUSTER_RECORD;
    const { label, isHidden } = record;
    return (
      groups.get(id) ?? { id, clusterIds: [id], separatedIds: listSeparatedIds(record), label, isHidden }
    );
  }

  function joinGroups(first: Group, second: Group): void {
    if (first.id === second.id) return;
    const group = combineGroups(first, second);
    for (const id of group.clusterIds) groups.set(id, group);
  }

  const sortedRecords = [...records].sort(([first], [second]) => (first < second ? -1 : 1));
  for (const [id, { similarIds }] of sortedRecords) {
    groups.set(id, getGroup(id));
    for (const similarId of similarIds) {
      const pair = [getGroup(id), getGroup(similarId)] as const;
      if (!contradictsUser(...pair)) joinGroups(...pair);
    }
  }
  const centroidGroups = new Map(groups);
  for (const [id, record] of sortedRecords) {
    for (const mergedId of listManualMergeIds(record, true)) joinGroups(getGroup(id), getGroup(mergedId));
  }

  return [...groups].map(([clusterId, group]) => ({
    clusterId,
    centroidId: centroidGroups.get(clusterId)?.id ?? clusterId,
    personId: group.id,
    label: group.label?.value ?? null,
    isHidden: group.isHidden?.value ?? false,
  }));
}
