/** Jest cannot load the backend's table of airports, which awaits at its top level. Test flights need only our own. */
export const AIRPORT_LINES = '';
