import {NameSet} from '../text/NameSet';
import {normalizeText} from '../text/normalizeText';
import type {ImportCandidate} from './importCandidate';

/**
 * Joins the candidates of overlapping screenshots, in order of first appearance.
 * One name with two percents stays two rows, for the user to decide.
 */
export function mergeImportCandidates(
  candidateLists: readonly (readonly ImportCandidate[])[],
): ImportCandidate[] {
  const candidates = candidateLists.flat();
  const namesWithPercent = new NameSet(
    candidates.filter(candidate => candidate.percent !== null),
  );
  const candidateByKey = new Map<string, ImportCandidate>();
  for (const candidate of candidates) {
    if (candidate.percent === null && namesWithPercent.has(candidate.name)) {
      continue;
    }
    const key = getMergeKey(candidate);
    const first = candidateByKey.get(key) ?? candidate;
    candidateByKey.set(key, {
      ...first,
      selected: first.selected || candidate.selected,
      condition: first.condition ?? candidate.condition,
    });
  }
  return [...candidateByKey.values()];
}

/** Rows with equal keys are the same row. */
export function getMergeKey({
  name,
  percent,
}: Pick<ImportCandidate, 'name' | 'percent'>): string {
  return `${percent} ${normalizeText(name)}`;
}
