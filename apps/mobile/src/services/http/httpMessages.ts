import type { ServerResponse } from "../uploader";

export function createAuthorizationHeader(backupKey: string): Record<string, string> {
  return { Authorization: `Bearer ${backupKey}` };
}

export async function readResponse(
  response: Pick<Response, "status" | "text">,
): Promise<ServerResponse> {
  return { status: response.status, body: await response.text() };
}
