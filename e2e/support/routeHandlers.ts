/** Handlers for page.route that show a state without changing the server's data. */
import type { Route } from '@playwright/test';

export type RouteHandler = (route: Route) => Promise<void> | void;

/** Holds the request, so that the screen stays in its loading state. */
export const leavePending: RouteHandler = () => undefined;

export function respondWith(json: object, status = 200): RouteHandler {
  return (route) => route.fulfill({ json, status, headers: { 'Tabbas-Api': '1' } });
}

export const respondWithEmptyPage = respondWith({ items: [], nextOffset: null });

export const respondWithServerError = respondWith(
  { code: 'internal_error', message: '', fields: [] },
  500,
);

/** Responds with the server's body after edit has changed it in place. */
export function editResponse<Body extends object>(edit: (body: Body) => void): RouteHandler {
  return async (route) => {
    const body: Body = await (await route.fetch()).json();
    edit(body);
    await respondWith(body)(route);
  };
}

/** Overrides fields of the first item of a paged response. */
export function editFirstItem(overrides: object): RouteHandler {
  return editResponse<{ items: object[] }>(({ items }) => {
    items[0] = { ...items[0], ...overrides };
  });
}
