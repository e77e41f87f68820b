import type { Observable } from 'rxjs';

import type { LocationFix } from '@models/visit';

export type LocationFailure = 'permission_denied' | 'location_off' | 'no_fix';

export type LocationEvent = { fix: LocationFix } | { failure: LocationFailure };

export interface LocationProvider {
  /** Runs the receiver at high accuracy while subscribed. The first fix may be a cached one. */
  events$: Observable<LocationEvent>;
}
