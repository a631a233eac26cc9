import type { Plan } from "@kerf/planning";
import { v4 as createUuid } from "uuid";

import { createStorageFixture } from "../../../../dev/testing/storageFixture";
import { duplicatePlans } from "./duplicatePlans";

/** A line with one end on the fragment of a circular cut. */
async function createCutPlan(): Promise<Plan> {
  const { image } = (await createStorageFixture()).plan;
  const [cutId, lineId, fragmentId] = [createUuid(), createUuid(), createUuid()];
  const base = {
    imageId: image.id,
    color: "#FFAA00",
    strokeWidth: 2,
    label: null,
    isHidden: false,
    updatedAt: image.createdAt,
  };
  const centre = { x: 2, y: 2 };
  return {
    image,
    annotations: [
      {
        ...base,
        id: cutId,
        z: 0,
        kind: "circularCut",
        points: [centre],
        radiusPx: 1,
        bladeRadiusMm: null,
        arcStartDeg: 0,
        arcSweepDeg: 90,
      },
      {
        ...base,
        id: lineId,
        z: 1,
        kind: "line",
        points: [
          { x: 2, y: 2, fragmentId },
          { x: 0, y: 0, fragmentId: null },
        ],
      },
    ],
    fragments: [
      {
        id: fragmentId,
        cutId,
        parentId: null,
        polygon: [centre, { x: 3, y: 2 }, { x: 2, y: 3 }],
        pivot: centre,
        excisedPolygon: null,
        sharesPixels: false,
        rotDeg: 10,
        dx: 0,
        dy: 0,
      },
    ],
  };
}

it("keeps no id of the original", async () => {
  const plan = await createCutPlan();
  const originalIds = [plan.image, ...plan.annotations, ...plan.fragments].map(({ id }) => id);
  const duplicateText = JSON.stringify(duplicatePlans([plan], createUuid())[0]);
  expect(originalIds.filter((id) => duplicateText.includes(`"${id}"`))).toEqual([]);
});

it("points every reference at the new ids", async () => {
  const projectId = createUuid();
  const duplicate = duplicatePlans([await createCutPlan()], projectId)[0];
  const imageId = duplicate.image.id;
  expect(duplicate).toMatchObject({
    image: { projectId },
    annotations: [
      { imageId },
      { imageId, points: [{ fragmentId: duplicate.fragments[0]?.id }, { fragmentId: null }] },
    ],
    fragments: [{ cutId: duplicate.annotations[0]?.id, rotDeg: 10 }],
  });
});
