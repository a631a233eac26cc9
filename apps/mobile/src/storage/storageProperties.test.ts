import type { Plan } from "@kerf/planning";
import fc from "fast-check";

import { buildProjectFields } from "../../../../dev/testing/seedProject";
import {
  addTestImage,
  changeImage,
  computeExpectedLayout,
  createFakeStorageServices,
  createStorageFixture,
  listPlans,
  readLayout,
  removeAllKeys,
} from "../../../../dev/testing/storageFixture";
import { openStorage } from "./openStorage";
import { procedureSchema, speciesSchema } from "./projectSchema";

const PARAMETERS = { seed: 20240607, numRuns: 40 };

const textArbitrary = fc.string({ unit: "binary", maxLength: 20 });
// JSON has no negative zero.
const coordinateArbitrary = fc
  .double({ noNaN: true, noDefaultInfinity: true })
  .map((value) => value + 0);
const pointArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  fragmentId: fc.constant(null),
});

it("restores any project fields from the JSON copy", async () => {
  const fieldsArbitrary = fc.record({
    title: textArbitrary.map((text) => `[${text}]`),
    patientName: fc.option(textArbitrary),
    species: fc.constantFrom(...speciesSchema.options),
    procedure: fc.constantFrom(...procedureSchema.options),
    bodyWeightKg: fc.option(fc.double({ min: 0.1, max: 200, noNaN: true })),
    notes: fc.option(textArbitrary),
  });
  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, async (fields) => {
      const services = createFakeStorageServices();
      const { id } = await (await openStorage(services)).createProject(buildProjectFields(fields));
      removeAllKeys(services);
      expect((await openStorage(services)).getProject(id)).toMatchObject({ value: fields });
    }),
    PARAMETERS,
  );
});

it("restores any lines exactly after a restart", async () => {
  const lineArbitrary = fc.record({
    id: fc.uuid(),
    label: fc.option(textArbitrary),
    isHidden: fc.boolean(),
    points: fc.tuple(pointArbitrary, pointArbitrary),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(lineArbitrary), async (lines) => {
      const { storage, services, plan } = await createStorageFixture();
      const { id: imageId, createdAt: updatedAt } = plan.image;
      const expectedPlan: Plan = {
        ...plan,
        annotations: lines.map((line, z) => ({
          ...line,
          kind: "line",
          imageId,
          color: "#00FFFF",
          strokeWidth: 2,
          z,
          updatedAt,
        })),
      };
      await storage.savePlan(expectedPlan);
      expect(listPlans(await openStorage(services), plan.image.projectId)).toEqual([expectedPlan]);
    }),
    PARAMETERS,
  );
});

it("matches a model after any sequence of operations and restarts", async () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom(
      "create",
      "duplicate",
      "deleteProject",
      "addImage",
      "savePlan",
      "deleteImage",
      "restart",
      "loseKeys",
    ),
    projectIndex: fc.nat(),
    imageIndex: fc.nat(),
    brightness: fc.integer({ min: -100, max: 100 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
      const services = createFakeStorageServices();
      let storage = await openStorage(services);
      // The brightness of each image, by project id.
      const model = new Map<string, number[]>();

      for (const { kind, projectIndex, imageIndex, brightness } of steps) {
        const [projectId, values] = [...model][projectIndex % model.size] ?? [];
        if (kind === "restart" || kind === "loseKeys") {
          if (kind === "loseKeys") removeAllKeys(services);
          storage = await openStorage(services);
        } else if (kind === "create" || projectId === undefined || values === undefined) {
          model.set((await storage.createProject(buildProjectFields())).id, []);
        } else if (kind === "duplicate") {
          model.set((await storage.duplicateProject(projectId, "Copy")).id, [...values]);
        } else if (kind === "deleteProject") {
          await storage.deleteProject(projectId);
          model.delete(projectId);
        } else if (kind === "addImage" || values.length === 0) {
          await addTestImage({ services, storage }, projectId, { brightness });
          values.push(brightness);
        } else {
          const index = imageIndex % values.length;
          const plan = listPlans(storage, projectId)[index]!;
          if (kind === "savePlan") {
            await storage.savePlan(changeImage(plan, { brightness }));
            values[index] = brightness;
          } else {
            await storage.deleteImage(projectId, plan.image.id);
            values.splice(index, 1);
          }
        }

        const actualEntries = storage
          .getProjectList()
          .projects.map(
            ({ id }) => [id, listPlans(storage, id).map(({ image }) => image.brightness)] as const,
          );
        expect(new Map(actualEntries)).toEqual(model);
        expect(readLayout(services)).toEqual(computeExpectedLayout(storage));
      }
    }),
    PARAMETERS,
  );
});
