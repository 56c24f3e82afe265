/** The server hands out the web build itself, so only Metro's development server needs the variable. */
export const serverUrl: string = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;
