import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { v4 as createUuid } from "uuid";

import { usePreference } from "../../storage";
import { getSupportFormError, supportFormSchema } from "./supportFormSchema";
import { useSupportOutbox } from "./SupportProvider";
import { supportDraftSchema, type SupportDraft } from "./supportRequest";

/** Opens the draft `draftId`, or else the newest draft about `projectId`, or else a new one. */
export interface ComposeParameters {
  draftId?: string;
  projectId?: string;
}

interface SupportForm {
  requestId: string;
  form: UseFormReturn<SupportDraft>;
  hasDraftSaveFailed: boolean;
}

/** Stores the form as a draft on every change. */
export function useSupportForm({ draftId, projectId }: ComposeParameters): SupportForm {
  const outbox = useSupportOutbox();
  const replyTo = usePreference("supportReplyAddress");
  const [hasDraftSaveFailed, setHasDraftSaveFailed] = useState(false);

  const [{ id: requestId, ...defaultValues }] = useState(() => {
    const drafts = outbox.store.getState().requests.filter(({ status }) => status === "draft");
    const draft = drafts.find(
      (request) => request.id === draftId || request.projectId === projectId,
    );
    if (draft) return { id: draft.id, ...supportDraftSchema.parse(draft) };
    return {
      id: createUuid(),
      projectId: supportDraftSchema.shape.projectId.catch(null).parse(projectId),
      message: "",
      replyTo,
      snapshotImageId: null,
      isAnonymous: true,
    };
  });
  const form = useForm<SupportDraft>({
    resolver: zodResolver(supportFormSchema, { error: getSupportFormError }),
    defaultValues,
  });

  const { subscribe } = form;
  useEffect(() => {
    function saveDraft({ values }: { values: SupportDraft }): void {
      try {
        outbox.saveDraft(requestId, values);
        setHasDraftSaveFailed(false);
      } catch {
        setHasDraftSaveFailed(true);
      }
    }
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [outbox, requestId, subscribe]);

  return { requestId, form, hasDraftSaveFailed };
}
