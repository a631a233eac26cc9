import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/preview");
export const PREVIEW_EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");
export const SERVER_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/server/data");
export const MAIL_DIRECTORY = path.join(SERVER_DATA_DIRECTORY, "mail");
