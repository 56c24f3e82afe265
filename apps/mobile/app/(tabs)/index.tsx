import { Loading, Screen } from "../../src/ui";

export default function Start() {
  return (
    <Screen title="Pregão">
      <Loading />
    </Screen>
  );
}
