import { supportFieldsSchema } from "@kerf/shared";
import { z } from "zod";

import { i18n } from "../../i18n";
import { supportDraftSchema } from "./supportRequest";

const { shape } = supportFieldsSchema;

/** A draft that the server's rules accept. */
export const supportFormSchema = supportDraftSchema.extend({
  message: shape.message,
  replyTo: z
    .string()
    .trim()
    .refine((address) => address === "" || shape.replyTo.safeParse(address).success),
});

export const getSupportFormError: z.core.$ZodErrorMap = (issue) => {
  if (issue.path?.[0] === "replyTo") return i18n.t("support.form.errors.replyTo");
  if (issue.code === "too_big")
    return i18n.t("support.form.errors.messageTooLong", { max: issue.maximum });
  return i18n.t("support.form.errors.messageRequired");
};
