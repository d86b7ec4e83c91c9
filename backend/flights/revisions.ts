import type { SourceStatus } from './state';

const REVISIONS_KEPT = 500;

export const revisionAfter = (revision: number, now: number): number => Math.max(revision + 1, Math.floor(now));

/** The status moved on to a new revision, to which its present one leads. */
export const revised = (status: SourceStatus, revision: number): SourceStatus => ({
  ...status,
  revision,
  earlierRevisions: [...status.earlierRevisions, status.revision].slice(-REVISIONS_KEPT),
});
