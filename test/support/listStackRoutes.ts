/** Returns the names of the root stack's routes, bottom first. `router` is the result of `renderRoutes`. */
export function listStackRoutes(router) {
	return router.getRouterState().routes[0].state.routes.map(route => route.name);
}
