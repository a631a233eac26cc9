import { expect, it } from "vitest";

import { findDevSources } from "./findDevSources";

it("returns a module under dev/", () => {
  const sources = ["/apps/mobile/index.tsx", "/dev/testing/fakeHaptics.ts"];

  expect(findDevSources(sources)).toEqual(["/dev/testing/fakeHaptics.ts"]);
});

it("ignores a dependency's own dev directory", () => {
  const sources = ["/apps/mobile/index.tsx", "/node_modules/expo/src/dev/client.ts"];

  expect(findDevSources(sources)).toEqual([]);
});

it("rejects paths that are not relative to the repository root", () => {
  expect(() => findDevSources(["index.tsx", "../../dev/testing/fakeHaptics.ts"])).toThrow(
    "sources must include /apps/mobile/index.tsx",
  );
});
