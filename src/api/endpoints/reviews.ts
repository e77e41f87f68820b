import type { ApiClient } from '@api/client';
import type { Schemas } from '@models/apiTypes';
import type { PackageDecision, PackageReview } from '@models/review';

type PackageStatus = Schemas['PackageStatus'];

export function fetchPackageReview(api: ApiClient, packageId: string): Promise<PackageReview> {
  return api.request({ url: `/packages/${packageId}` });
}

export function postPackageOpen(api: ApiClient, packageId: string): Promise<PackageStatus> {
  return api.request({ method: 'POST', url: `/packages/${packageId}/open` });
}

export function postPackageRecheck(api: ApiClient, packageId: string): Promise<PackageStatus> {
  return api.request({ method: 'POST', url: `/packages/${packageId}/recheck` });
}

export function postPackageDecision(
  api: ApiClient,
  packageId: string,
  data: PackageDecision,
): Promise<PackageStatus> {
  return api.request({ method: 'POST', url: `/packages/${packageId}/decision`, data });
}

export function fetchNextPackage(
  api: ApiClient,
  packageId: string,
  territoryId: string | undefined,
): Promise<Schemas['NextPackageResponse']> {
  return api.request({ url: `/packages/${packageId}/next`, params: { territoryId } });
}

export function putReviewPresence(
  api: ApiClient,
  packageId: string,
): Promise<Schemas['PackageViewers']> {
  return api.request({ method: 'PUT', url: `/packages/${packageId}/presence` });
}

export function deleteReviewPresence(api: ApiClient, packageId: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/packages/${packageId}/presence` });
}
