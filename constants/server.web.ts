/** The backend serves the web app, so both share one origin. */
export const SERVER_URL = globalThis.location.origin;
