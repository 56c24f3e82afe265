import { act, renderHook } from "@testing-library/react-native";
import { useLadderScroll } from "./use-ladder-scroll";

test("a late report of the ladder's own scroll does not stop it following, but the user's does", async () => {
  const { result, rerender } = await renderHook((height) => useLadderScroll(3750, 1, height), {
    initialProps: 400,
  });
  const offsets = [];
  result.current.scrollProps.ref.current = { scrollTo: ({ y }) => offsets.push(y) };
  const report = (y) =>
    act(() => result.current.scrollProps.onScroll({ nativeEvent: { contentOffset: { y } } }));

  result.current.scrollProps.onContentSizeChange();
  await rerender(600);
  expect(new Set(offsets).size).toBe(2);
  for (const y of offsets) await report(y);
  expect(result.current.isFollowing).toBe(true);

  await report(offsets[0]);
  expect(result.current.isFollowing).toBe(false);
});
