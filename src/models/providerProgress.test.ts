import { AGENT, buildPackageRecord, buildProvider, buildVisit } from '@dev/testing/builders';
import { getCurrentTimestamp } from '@utils/time';
import type { PackageRecord, PackageState } from './package';
import { deriveProviderProgress, type ProviderDetails } from './providerProgress';

function deriveProgress(overrides: Partial<ProviderDetails>) {
  const details = { provider: buildProvider(), visits: [], packages: [], ...overrides };
  return deriveProviderProgress(details, AGENT.id, Date.now());
}

function buildPackage(state: PackageState, serverCopy: PackageRecord | null = null) {
  return { id: 'package-1', state, serverCopy, updatedAt: getCurrentTimestamp() };
}

it.each([
  ['draft', 'continue'],
  ['ready', 'continue'],
  ['queued', 'view'],
  ['returned', 'view'],
  ['approved', 'view'],
  ['rejected', 'start'],
] as const)('maps a package that is %s to the action %s', (state, expectedKind) => {
  expect(deriveProgress({ packages: [buildPackage(state)] }).packageAction?.kind).toBe(
    expectedKind,
  );
});

it('requires no check-in after a recent visit', () => {
  expect(deriveProgress({ visits: [buildVisit()] }).requiresCheckIn).toBe(false);
});

it("requires a check-in despite a colleague's recent visit", () => {
  expect(deriveProgress({ visits: [buildVisit({ agentId: 'agent-2' })] }).requiresCheckIn).toBe(
    true,
  );
});

it('offers no package for a provider that a colleague onboarded', () => {
  expect(
    deriveProgress({ provider: buildProvider({ status: 'onboarded' }) }).packageAction,
  ).toBeNull();
});

it('recognises a returned package after it is reopened as a draft', () => {
  const reopenedPackage = buildPackage('draft', buildPackageRecord({ state: 'returned' }));

  expect(deriveProgress({ packages: [reopenedPackage] }).hasReturnedPackage).toBe(true);
});
