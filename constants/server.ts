/** The backend's address, fixed when the phone app is built. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
