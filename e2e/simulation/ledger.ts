/** What the app has shown to one agent as saved. */
export interface AgentLedger {
  /** The latest business name of each provider that the agent added, by provider id. */
  businessNames: Map<string, string>;
  /** The number of check-ins, by provider id. */
  visitCounts: Map<string, number>;
  /** The packages that were sent by Verify now or Submit, and not discarded. */
  packageIds: Set<string>;
  /** The number of Submit taps, by package id. */
  submissionCounts: Map<string, number>;
  /** The SHA-256 digests of the latest submission's photos, by package id. */
  photoDigests: Map<string, string[]>;
  /** Photos that the agent replaced after a return. A retake cancels an unfinished upload. */
  retakenMediaIds: Set<string>;
  revisitIds: Set<string>;
  /** The digest of each issue's photo, by issue id. */
  issueDigests: Map<string, string>;
  messageBodies: string[];
}

export function createLedger(): AgentLedger {
  return {
    businessNames: new Map(),
    visitCounts: new Map(),
    packageIds: new Set(),
    submissionCounts: new Map(),
    photoDigests: new Map(),
    retakenMediaIds: new Set(),
    revisitIds: new Set(),
    issueDigests: new Map(),
    messageBodies: [],
  };
}
