// A group is the values of these traits, which decide 65 of the 100 points and have 125
// combinations. More traits would tighten the score bounds, but slow a scan of every group.
const GROUP_TRAIT_NAMES = ['element', 'tradition', 'diet'];

// All shards share one object per group, so that it can be a Map key.
const groupByKey = new Map();

function internGroup(traits) {
  const key = GROUP_TRAIT_NAMES.map(name => traits[name]).join();
  if (!groupByKey.has(key)) {
    groupByKey.set(key, Object.fromEntries(GROUP_TRAIT_NAMES.map(name => [name, traits[name]])));
  }
  return groupByKey.get(key);
}

/** Returns a Map from each group to those of `candidates` that have its traits. */
export function groupCandidates(candidates) {
  const candidatesByGroup = new Map();
  for (const candidate of candidates) {
    const group = internGroup(candidate.traits);
    if (!candidatesByGroup.has(group)) candidatesByGroup.set(group, []);
    candidatesByGroup.get(group).push(candidate);
  }
  return candidatesByGroup;
}

/** Returns the groups of every shard that this process has loaded. */
export function listGroups() {
  return [...groupByKey.values()];
}
