import { type NodePath, parseSync, transformFileSync, traverse, types } from "@babel/core";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import vm from "node:vm";

/** Where the function that a worklet calls by `name` is defined. */
export type Callee =
  | { name: string; origin: "import"; specifier: string; exportName: string }
  | { name: string; origin: "precedingWorklet" | "other" };

export interface CompiledWorklet {
  /** The source that the UI runtime evaluates: `__initData.code`. */
  code: string;
  /** Identifiers that `code` reads but neither declares nor takes from its closure. */
  globalNames: string[];
  /** The captured variables that `code` calls. */
  callees: Callee[];
}

const WORKLET_MARKER = /worklet|react-native-reanimated|react-native-gesture-handler/;
const INIT_DATA_NAME = /^_worklet_\d+_init_data$/;

function parseCode(code: string): types.File {
  const ast = parseSync(code, { configFile: false, parserOpts: { plugins: ["jsx"] } });
  if (ast === null) throw new Error(`code did not parse, received ${code}`);
  return ast;
}

/** The plugin replaces each worklet with `(function factory(…) {…})({ initData, ...captures })`. */
function getCapturedNames(node: types.Node | null | undefined): string[] {
  if (!types.isCallExpression(node) || !types.isObjectExpression(node.arguments[0])) return [];
  const names = node.arguments[0].properties.flatMap((property) =>
    types.isObjectProperty(property) && types.isIdentifier(property.key) ? [property.key.name] : [],
  );
  return INIT_DATA_NAME.test(names[0] ?? "") ? names : [];
}

function resolveCallee(name: string, factoryCall: NodePath): Callee {
  const { node, parent } = factoryCall.scope.getBinding(name)?.path ?? {};
  if (types.isImportSpecifier(node) && types.isImportDeclaration(parent)) {
    const exportName = types.isIdentifier(node.imported) ? node.imported.name : node.imported.value;
    return { name, origin: "import", specifier: parent.source.value, exportName };
  }
  const isPrecedingWorklet =
    types.isVariableDeclarator(node) &&
    getCapturedNames(node.init).length > 0 &&
    Number(node.end) <= Number(factoryCall.node.start);
  return { name, origin: isPrecedingWorklet ? "precedingWorklet" : "other" };
}

function inspectWorklet(factoryCall: NodePath, capturedNames: string[]): CompiledWorklet {
  const [initDataName = ""] = capturedNames;
  let code = "";
  factoryCall.scope.getBinding(initDataName)?.path.traverse({
    ObjectProperty({ node: { key, value } }) {
      if (types.isIdentifier(key, { name: "code" }) && types.isStringLiteral(value))
        code = value.value;
    },
  });

  const globalNames = new Set<string>();
  const calleeNames = new Set<string>();
  traverse(parseCode(code), {
    ReferencedIdentifier({ node: { name }, key, scope }) {
      if (scope.getBinding(name) === undefined) globalNames.add(name);
      if (key === "callee" && capturedNames.includes(name)) calleeNames.add(name);
    },
  });
  const callees = [...calleeNames].map((name) => resolveCallee(name, factoryCall));
  return { code, globalNames: [...globalNames], callees };
}

/** The plugin also compiles the callbacks of a `runOnJS(true)` gesture, which never leave JS. */
function isJsThreadGestureCallback({ parentPath }: NodePath): boolean {
  if (!parentPath?.isCallExpression()) return false;
  return parentPath.get("callee").toString().includes(".runOnJS(true)");
}

/** Returns the production source files under `directory` that could contain a worklet. */
export function listWorkletSourcePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => /(?<!\.test|\.d)\.tsx?$/.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath))
    .filter((sourcePath) => WORKLET_MARKER.test(readFileSync(sourcePath, "utf8")));
}

/** Returns every worklet in a file, including the callbacks that the Babel plugin infers. */
export function compileWorklets(sourcePath: string): CompiledWorklet[] {
  const result = transformFileSync(sourcePath, {
    configFile: false,
    presets: ["@babel/preset-typescript"],
    plugins: ["react-native-worklets/plugin"],
  });
  const worklets: CompiledWorklet[] = [];
  traverse(parseCode(result?.code ?? ""), {
    CallExpression(call) {
      const capturedNames = getCapturedNames(call.node);
      if (capturedNames.length === 0 || isJsThreadGestureCallback(call)) return;
      worklets.push(inspectWorklet(call, capturedNames));
    },
  });
  return worklets;
}

interface WorkletProperties {
  __initData?: { code: string };
  __closure?: Record<string, unknown>;
}

/** Rebuilds a worklet, and those it captures, in empty contexts as the UI runtime does. */
export function serialiseWorklet<Worklet extends (...parameters: never[]) => unknown>(
  worklet: Worklet & WorkletProperties,
): Worklet {
  if (worklet.__initData === undefined) {
    throw new Error(`worklet must have the "worklet" directive, received ${worklet.name}`);
  }
  const closureEntries = Object.entries(worklet.__closure ?? {}).map(([name, value]) => [
    name,
    typeof value === "function" ? serialiseWorklet(value as Worklet) : structuredClone(value),
  ]);
  const rebuiltWorklet = vm.runInNewContext(`(${worklet.__initData.code})`);
  return rebuiltWorklet.bind({ __closure: Object.fromEntries(closureEntries) });
}
