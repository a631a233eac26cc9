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

it.each([1, 2, 3, 4, 5])(
  "keeps an image on its project's side when it is renamed after a side change fails at write %i",
  async (writeNumber) => {
    const services = createFakeServices();
    const { id } = await seedProject(services, { limbSide: "left" });
    const { image } = await seedImage(services, id, { limbSide: "left" });
    await seedImage(services, id, { limbSide: "left" });
    const storage = await openStorage(services);
    services.keyValueStore.faults.failWritesFrom(writeNumber);
    await expect(
      storage.updateProject(id, buildProjectFields({ limbSide: "right" })),
    ).rejects.toThrow();
    services.keyValueStore.faults.clearFaults();

    await storage.updateImage(image.id, { name: "Lateral" });

    expect(storage.getPlan(image.id).value.image.limbSide).toBe("left");
  },
);
