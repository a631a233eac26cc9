import { createFakeServices } from "../../../../dev/testing/createFakeServices";
import { buildProjectFields, seedImage, seedProject } from "../../../../dev/testing/seedProject";
import { openStorage } from "./openStorage";

async function changeProjectSideToRight(imageSides) {
  const services = createFakeServices();
  const { id } = await seedProject(services, { limbSide: "left" });
  for (const limbSide of imageSides) await seedImage(services, id, { limbSide });
  const storage = await openStorage(services);
  await storage.updateProject(id, buildProjectFields({ limbSide: "right" }));
  return storage.getProjectPlans(id).value.plans.map(({ image }) => image.limbSide);
}

it("gives the project's corrected side to its images", async () => {
  expect(await changeProjectSideToRight(["left", "left"])).toEqual(["right", "right"]);
});

it("leaves the images alone when one has a side of its own", async () => {
  expect(await changeProjectSideToRight(["left", "right"])).toEqual(["left", "right"]);
});
