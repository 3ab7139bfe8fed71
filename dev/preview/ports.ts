export const METRO_PORT = 8081;
/** Forwards to Metro. A second origin gives the second device its own storage and uid. */
export const METRO_PROXY_PORT = 8082;
export const PREVIEW_PORT = 8100;
