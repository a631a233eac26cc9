import { createNativeFileSystem } from "./nativeFileSystem";

const mockRecordCall = jest.fn();
const mockExistingUris = new Set<string>();

jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join("/");
    }
    get exists() {
      return mockExistingUris.has(this.uri);
    }
    get parentDirectory() {
      return new Entry(this.uri.replace(/\/[^/]+$/, ""));
    }
    size = 3;
    bytes = async () => `bytes of ${this.uri}`;
    text = async () => `text of ${this.uri}`;
    list = () => [{ name: "child.png" }];
    create = (options: object) => mockRecordCall("create", this.uri, options);
    write = (content: unknown) => mockRecordCall("write", this.uri, content);
    delete = () => mockRecordCall("delete", this.uri);
    copy = (target: Entry, options?: object) =>
      mockRecordCall("copy", this.uri, target.uri, options);
    move = (target: Entry, options?: object) =>
      mockRecordCall("move", this.uri, target.uri, options);
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { document: "file:///documents", join: (...segments: string[]) => segments.join("/") },
  };
});

const CREATE_PARENT_CALL = [
  "create",
  "file:///documents/to",
  { intermediates: true, idempotent: true },
];
const fileSystem = createNativeFileSystem();

beforeEach(() => {
  mockRecordCall.mockReset();
  mockExistingUris.clear();
});

it("resolves a path against the document directory", () => {
  expect(fileSystem.getUri("projects/a.png")).toBe("file:///documents/projects/a.png");
});

it("escapes brackets in a path", () => {
  expect(fileSystem.getUri("Bella[TPLO]/a.png")).toBe("file:///documents/Bella%5BTPLO%5D/a.png");
});

it.each([
  ["present", true],
  ["missing", false],
])("reports whether the path %s exists", async (path, expected) => {
  mockExistingUris.add("file:///documents/present");
  expect(await fileSystem.exists(path)).toBe(expected);
});

it.each([
  ["getSizeBytes", 3],
  ["readBytes", "bytes of file:///documents/a.png"],
  ["readText", "text of file:///documents/a.png"],
] as const)("%s returns the library's result", async (method, expected) => {
  expect(await fileSystem[method]("a.png")).toBe(expected);
});

it("passes bytes to the library unchanged", async () => {
  await fileSystem.writeBytes("to/a.png", Uint8Array.of(1, 2));
  expect(mockRecordCall).toHaveBeenLastCalledWith(
    "write",
    "file:///documents/to/a.png",
    Uint8Array.of(1, 2),
  );
});

it("creates the parent directory before a write", async () => {
  await fileSystem.writeText("to/a.json", "{}");
  expect(mockRecordCall.mock.calls).toEqual([
    CREATE_PARENT_CALL,
    ["write", "file:///documents/to/a.json", "{}"],
  ]);
});

it.each([
  { method: "copyFile", source: "a.png", call: "copy", sourceUri: "file:///documents/a.png" },
  { method: "moveFile", source: "a.png", call: "move", sourceUri: "file:///documents/a.png" },
  {
    method: "importFile",
    source: "file:///cache/a.png",
    call: "move",
    sourceUri: "file:///cache/a.png",
  },
] as const)("$method overwrites its target", async ({ method, source, call, sourceUri }) => {
  await fileSystem[method](source, "to/b.png");
  expect(mockRecordCall.mock.calls).toEqual([
    CREATE_PARENT_CALL,
    [call, sourceUri, "file:///documents/to/b.png", { overwrite: true }],
  ]);
});

it("does not create the target of a directory move, which would nest the source in it", async () => {
  await fileSystem.moveDirectory("from/id", "to/id");
  expect(mockRecordCall.mock.calls).toEqual([
    CREATE_PARENT_CALL,
    ["move", "file:///documents/from/id", "file:///documents/to/id", undefined],
  ]);
});

it.each(["deleteFile", "deleteDirectory"] as const)("%s skips a missing path", async (method) => {
  mockExistingUris.add("file:///documents/present");
  await fileSystem[method]("missing");
  await fileSystem[method]("present");
  expect(mockRecordCall.mock.calls).toEqual([["delete", "file:///documents/present"]]);
});

it("lists the names in a directory", async () => {
  mockExistingUris.add("file:///documents/present");
  expect(await fileSystem.listDirectory("present")).toEqual(["child.png"]);
});

it("lists a missing directory as empty", async () => {
  expect(await fileSystem.listDirectory("missing")).toEqual([]);
});

it("rejects when a synchronous call throws", async () => {
  mockRecordCall.mockImplementation(() => {
    throw new Error("No space left on device");
  });
  await expect(fileSystem.writeText("a.json", "{}")).rejects.toThrow("No space left");
});
