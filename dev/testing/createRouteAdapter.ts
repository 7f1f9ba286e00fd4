/**
 * Returns an axios adapter. `routes` maps a request such as `POST /clients` to a function from its
 * body to `{status?, data}`. Any other request fails as it does offline.
 */
export function createRouteAdapter(routes) {
  return async ({ method, url, data }) => ({
    status: 200,
    headers: { 'content-type': 'application/json' },
    ...(await routes[`${method.toUpperCase()} ${url}`](data && JSON.parse(data))),
  });
}
