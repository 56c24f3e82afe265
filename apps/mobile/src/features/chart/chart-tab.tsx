import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { loadSkia } from "../../platform/load-skia";
import { allowRotation } from "../../platform/rotation";
import { ErrorState, Loading } from "../../ui";

/** Skia is large, and on the web it is fetched only now, so that prices never wait for it. */
export function ChartTab() {
  const { data, isError, refetch } = useQuery({
    queryKey: ["chartCode"],
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    async queryFn() {
      await loadSkia();
      const { LoadedChart, loadFonts } = await import("./loaded-chart");
      return { LoadedChart, fonts: await loadFonts() };
    },
  });
  useEffect(allowRotation, []);

  if (data) return <data.LoadedChart fonts={data.fonts} />;
  return isError ? <ErrorState onRetry={refetch} /> : <Loading />;
}
