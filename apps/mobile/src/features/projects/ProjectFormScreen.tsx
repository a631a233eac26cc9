import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Screen } from "../../components/layout/Screen";
import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Button } from "../../components/ui/Button";
import { DiscardDialog } from "../../components/ui/DiscardDialog";
import { Notice } from "../../components/ui/Notice";
import { useStorage, type Project, type ProjectFields } from "../../storage";
import { ProjectFormFields } from "./ProjectFormFields";
import { createFormValues, getProjectFormError, projectFormSchema } from "./projectFormSchema";
import { useUnsavedChangesGuard } from "../../components/hooks/useUnsavedChangesGuard";

/** The footer above the keyboard, plus a field's error line. */
const KEYBOARD_CLEARANCE_PT = 120;

/** Creates a project when `project` is null. */
export function ProjectFormScreen({ project }: { project: Project | null }): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const [savedProjectId, setSavedProjectId] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(projectFormSchema, { error: getProjectFormError }),
    defaultValues: createFormValues(project),
  });
  const guard = useUnsavedChangesGuard(formState.isDirty && savedProjectId === null);

  async function saveProject(fields: ProjectFields): Promise<void> {
    Keyboard.dismiss();
    const savedProject = project
      ? await storage.updateProject(project.id, fields)
      : await storage.createProject(fields);
    setSavedProjectId(savedProject.id);
  }
  const submission = useAsyncAction(handleSubmit(saveProject));

  // Navigates after the render that disables the guard. `dismissTo` returns to the detail screen
  // if it is in the stack, and otherwise replaces the form with it.
  useEffect(() => {
    if (savedProjectId !== null) router.dismissTo(`/projects/${savedProjectId}`);
  }, [savedProjectId]);

  return (
    <Screen>
      <ScreenHeader title={t(project ? "projects.form.editTitle" : "projects.form.newTitle")} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE_PT}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <ProjectFormFields control={control} />
      </KeyboardAwareScrollView>
      <ScreenFooter>
        {submission.hasFailed && <Notice tone="danger" message={t("projects.form.saveFailed")} />}
        <Button
          label={t("common.save")}
          isLoading={submission.isPending || savedProjectId !== null}
          onPress={submission.run}
        />
      </ScreenFooter>
      <DiscardDialog guard={guard} keyPrefix="projects.form" />
    </Screen>
  );
}
