import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";

export interface CorsProxy {
  url: string;
  close(): void;
}

const CORS_HEADERS = {
  "access-control-allow-origin": "*",
  "access-control-allow-methods": "*",
  // The wildcard does not cover Authorization.
  "access-control-allow-headers": "*, authorization",
  "access-control-expose-headers": "*",
};

/** Lets the browser preview call the server, which sends no CORS headers since phones need none. */
export async function startCorsProxy(targetUrl: string, port = 0): Promise<CorsProxy> {
  const proxy = http.createServer((request, response) => {
    const { method, headers, url: path } = request;
    if (method === "OPTIONS") {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const upstreamRequest = http.request(targetUrl, { method, headers, path }, (upstream) => {
      response.writeHead(upstream.statusCode ?? 502, { ...upstream.headers, ...CORS_HEADERS });
      upstream.pipe(response);
    });
    upstreamRequest.on("error", () => response.destroy());
    request.on("error", () => upstreamRequest.destroy());
    request.pipe(upstreamRequest);
  });
  await once(proxy.listen(port, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
