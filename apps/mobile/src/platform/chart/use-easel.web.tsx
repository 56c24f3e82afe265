import { useCallback, useEffectEvent, useRef } from "react";
import type { useEasel as usePhoneEasel } from "./use-easel";
import { openWebGlEasel } from "./webgl-easel.web";

function openCanvas() {
  const element = document.createElement("canvas");
  element.style.cssText = "position:absolute;width:100%;height:100%";
  const canvas = { element, easel: openWebGlEasel(element), isLost: false };
  element.addEventListener("webglcontextlost", () => {
    canvas.isLost = true;
  });
  return canvas;
}

/** The last chart's canvas waits for the next, since a new context and its shaders take longer than all else. */
let spare: ReturnType<typeof openCanvas> | undefined;

function takeCanvas() {
  const kept = spare;
  spare = undefined;
  if (kept?.isLost) kept.easel.dispose();
  return kept && !kept.isLost ? kept : openCanvas();
}

/** `onLost` is called when the browser takes the canvas away, after which the chart must be opened afresh. */
export const useEasel: typeof usePhoneEasel = (onLost) => {
  const host = useRef<HTMLDivElement>(null);
  const lost = useEffectEvent(onLost);
  const openEasel = useCallback<ReturnType<typeof usePhoneEasel>["openEasel"]>(() => {
    const canvas = takeCanvas();
    const { element, easel } = canvas;
    const listening = new AbortController();
    element.addEventListener("webglcontextlost", () => lost(), { signal: listening.signal });
    return {
      show(size, paint) {
        // Not before, or another symbol's picture would show.
        if (!element.isConnected) host.current?.append(element);
        easel.show(size, paint);
      },
      dispose() {
        listening.abort();
        element.remove();
        spare?.easel.dispose();
        spare = canvas;
      },
    };
  }, []);
  return {
    view: <div ref={host} style={{ flex: 1, position: "relative", pointerEvents: "none" }} />,
    openEasel,
  };
};
