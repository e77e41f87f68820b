import type { ApiClient } from '@api/client';
import { fetchPackageReview, postPackageOpen } from '@api/endpoints/reviews';
import type { PackageReview } from '@models/review';

/** Reads a package, and moves it to in_review if nobody has opened this submission yet. */
export async function openPackageReview(api: ApiClient, packageId: string): Promise<PackageReview> {
  const review = await fetchPackageReview(api, packageId);
  if (review.package.state !== 'submitted') {
    return review;
  }
  const status = await postPackageOpen(api, packageId);
  return { ...review, package: { ...review.package, ...status } };
}
