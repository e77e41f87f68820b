import { isDraftState, type Package } from './package';
import type { Provider } from './provider';
import { isVisitValid, type Visit } from './visit';

export interface ProviderDetails {
  provider: Provider;
  /** Every agent's visits, latest first. */
  visits: Visit[];
  /** The signed-in agent's packages, most recently changed first. */
  packages: Pick<Package, 'id' | 'state' | 'updatedAt' | 'serverCopy'>[];
}

export type PackageAction = { kind: 'start' } | { kind: 'continue' | 'view'; packageId: string };

export interface ProviderProgress {
  /** Null when a colleague has onboarded the provider. */
  packageAction: PackageAction | null;
  /** True when a check-in comes before packageAction. */
  requiresCheckIn: boolean;
  isColleagueInProgress: boolean;
  /** True when a package was returned and has not been submitted again. */
  hasReturnedPackage: boolean;
}

export function deriveProviderProgress(
  { provider, visits, packages }: ProviderDetails,
  agentId: string,
  now: number,
): ProviderProgress {
  const latestVisit = visits.find((visit) => visit.agentId === agentId);
  const hasValidVisit = latestVisit !== undefined && isVisitValid(latestVisit, now);
  const isColleagueInProgress =
    provider.status === 'in_progress' && (provider.activeAgentId ?? agentId) !== agentId;
  const ownPackage = packages.find(({ state }) => state !== 'rejected');
  if (!ownPackage) {
    const canStart = provider.status !== 'onboarded';
    return {
      packageAction: canStart ? { kind: 'start' } : null,
      requiresCheckIn: canStart && !hasValidVisit,
      isColleagueInProgress,
      hasReturnedPackage: false,
    };
  }
  const isDraft = isDraftState(ownPackage.state);
  const isEditable = isDraft || ownPackage.state === 'returned';
  return {
    packageAction: { kind: isDraft ? 'continue' : 'view', packageId: ownPackage.id },
    requiresCheckIn: isEditable && !hasValidVisit,
    isColleagueInProgress,
    hasReturnedPackage: isEditable && Boolean(ownPackage.serverCopy?.submittedAt),
  };
}
