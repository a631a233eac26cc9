import type { Implant } from "@kerf/shared";

export function formatImplantName({ size, name }: Implant): string {
  return `${size} ${name}`;
}
