import { router, Stack } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { clearImportRequest, useImportRequest } from "./importRequest";
import { ImportSteps } from "./ImportSteps";

export function ImportScreen({ projectId }: { projectId: string }): ReactElement {
  const request = useImportRequest((state) => state.request);

  useEffect(() => clearImportRequest, []);

  // A link to this route has no picked image.
  useEffect(() => {
    if (request === null) router.dismissTo(`/projects/${projectId}`);
  }, [request, projectId]);

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      {request === null ? (
        <Screen>{null}</Screen>
      ) : (
        <ImportSteps key={request.pickedImage.uri} request={request} />
      )}
    </>
  );
}
