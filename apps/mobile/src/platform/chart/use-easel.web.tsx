import { useCallback, useEffectEvent, useRef } from "react";
import type { useEasel as usePhoneEasel } from "./use-easel";
import { openWebGlEasel } from "./webgl-easel.web";

/** `onLost` is called when the browser takes the canvas away, after which the chart must be opened afresh. */
export const useEasel: typeof usePhoneEasel = (onLost) => {
  const host = useRef<HTMLDivElement>(null);
  const lost = useEffectEvent(onLost);
  const openEasel = useCallback(() => {
    const element = document.createElement("canvas");
    element.style.cssText = "position:absolute;width:100%;height:100%";
    host.current?.append(element);
    const easel = openWebGlEasel(element);
    const listening = new AbortController();
    element.addEventListener("webglcontextlost", () => lost(), { signal: listening.signal });
    return {
      show: easel.show,
      dispose() {
        listening.abort();
        element.remove();
        easel.dispose();
      },
    };
  }, []);
  return {
    view: <div ref={host} style={{ flex: 1, position: "relative", pointerEvents: "none" }} />,
    openEasel,
  };
};
