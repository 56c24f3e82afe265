import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

/** Asks the phone whether its owner is holding it: by face or fingerprint, and failing those by passcode. */
export const ownerCheck = {
  isSupported: true as boolean,
  /** False on a phone with no screen lock at all. */
  isSetUp: async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  passes: async (promptMessage: string): Promise<boolean> =>
    (await authenticateAsync({ promptMessage, requireConfirmation: false })).success,
};
