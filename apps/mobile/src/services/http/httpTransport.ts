import type { ServerResponse } from "../uploader";

export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** The part of HTTP that depends on the platform. Paths are relative to the document directory. */
export interface HttpTransport {
  fetch(
    url: string,
    options: Omit<HttpRequest, "url"> & { method: "GET" | "POST" | "DELETE"; body?: FormData },
  ): Promise<Pick<Response, "status" | "headers" | "text">>;
  /** Returns a PNG file as a value that `fetch` accepts in a form. */
  createPngPart(path: string): Promise<Blob>;
  /** Resolves on any status. */
  putFile(request: HttpRequest, sourcePath: string): Promise<ServerResponse>;
  /** Replaces the target. Rejects on a status that is not a success. */
  downloadFile(request: HttpRequest, targetPath: string): Promise<void>;
}
