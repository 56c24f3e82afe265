/** Fixed when the app is built. The default reaches a development server from a simulator. */
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? "http://127.0.0.1:8080";
