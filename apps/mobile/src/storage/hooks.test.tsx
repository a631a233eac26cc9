import { act, renderHook, waitFor } from "@testing-library/react-native";

import { createFakeServices } from "../../../../dev/testing/createFakeServices";
import { buildProjectFields, seedImage, seedProject } from "../../../../dev/testing/seedProject";
import { ServicesContext } from "../services/ServicesContext";
import {
  usePlan,
  usePreference,
  useProject,
  useProjectFileUri,
  useProjectList,
  useProjectPlans,
} from "./hooks";
import { StorageProvider, useStorage } from "./StorageProvider";

async function renderQuery<Result>(useQuery: (projectId: string, imageId: string) => Result) {
  const services = createFakeServices();
  const project = await seedProject(services);
  const { image } = await seedImage(services, project.id);
  const onRender = jest.fn();
  const { result } = renderHook(
    () => {
      onRender();
      return { storage: useStorage(), value: useQuery(project.id, image.id) };
    },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <StorageProvider>{children}</StorageProvider>
        </ServicesContext>
      ),
    },
  );
  await waitFor(() => expect(result.current).not.toBeNull());
  return {
    getValue: () => result.current.value,
    storage: result.current.storage,
    project,
    image,
    onRender,
  };
}

it("useProjectList shows a new project", async () => {
  const { getValue, storage } = await renderQuery(useProjectList);
  await act(() => storage.createProject(buildProjectFields()));
  expect(getValue().projects).toHaveLength(2);
});

it("useProject reports a deleted project as missing", async () => {
  const { getValue, storage, project } = await renderQuery(useProject);
  await act(() => storage.deleteProject(project.id));
  expect(getValue()).toEqual({ status: "missing" });
});

it("useProjectPlans drops a deleted image", async () => {
  const { getValue, storage, project, image } = await renderQuery(useProjectPlans);
  await act(() => storage.deleteImage(project.id, image.id));
  expect(getValue()).toEqual({ status: "ready", value: { plans: [], unreadableImageIds: [] } });
});

it("useProjectPlans does not render for a write to another project", async () => {
  const { storage, onRender } = await renderQuery(useProjectPlans);
  onRender.mockClear();
  await act(() => storage.createProject(buildProjectFields()));
  expect(onRender).not.toHaveBeenCalled();
});

it("usePlan shows a renamed image", async () => {
  const { getValue, storage, image } = await renderQuery(
    function useImagePlan(_projectId, imageId) {
      return usePlan(imageId);
    },
  );
  await act(() => storage.updateImage(image.id, { name: "Caudocranial" }));
  expect(getValue()).toMatchObject({ value: { image: { name: "Caudocranial" } } });
});

it("usePreference shows a new value", async () => {
  const { getValue, storage } = await renderQuery(function useSawSnapping() {
    return usePreference("isSawSnappingEnabled");
  });
  act(() => storage.setPreference("isSawSnappingEnabled", true));
  expect(getValue()).toBe(true);
});

it("useProjectFileUri resolves a path in the project's directory", async () => {
  const { getValue, project } = await renderQuery(function useFileUri(projectId) {
    return useProjectFileUri(projectId, "a.png");
  });
  expect(getValue()).toBe(`file:///documents/projects/${project.id}/a.png`);
});
