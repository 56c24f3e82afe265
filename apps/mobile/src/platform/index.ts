export { onBackButton } from "./back-button";
export { cache } from "./cache";
export { haptics } from "./haptics";
export { randomId } from "./random-id";
export { secretStore } from "./secret-store";
export { serverUrl } from "./server-url";
export { SheetTextInput } from "./sheet-text-input";
export { onForegroundChange, onNetworkChange } from "./signals";
