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
  const namesWithPercent = new Set(
    candidates
      .filter(candidate => candidate.percent !== null)
      .map(candidate => normalizeText(candidate.name)),
  );
  const candidateByKey = new Map<string, ImportCandidate>();
  for (const candidate of candidates) {
    const name = normalizeText(candidate.name);
    if (candidate.percent === null && namesWithPercent.has(name)) {
      continue;
    }
    const key = `${candidate.percent} ${name}`;
    const first = candidateByKey.get(key) ?? candidate;
    candidateByKey.set(key, {
      ...first,
      selected: first.selected || candidate.selected,
      condition: first.condition ?? candidate.condition,
    });
  }
  return [...candidateByKey.values()];
}
