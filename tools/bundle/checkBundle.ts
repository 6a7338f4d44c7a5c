/** 1.5 times the 3.26 MB that the libraries alone compile to. */
export const MAX_BYTECODE_BYTES = 4_890_000;

const FORBIDDEN_MODULE_PATTERN = /^(dev|test|tools)\/|(^|\/)node_modules\/react-native-web\//;

export interface BundleSummary {
  bytecodeBytes: number;
  /** Relative to the project, with forward slashes. */
  modulePaths: readonly string[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns one message for each reason why the bundle must not be released. */
export function findBundleErrors({ bytecodeBytes, modulePaths }: BundleSummary): string[] {
  const errors = modulePaths
    .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `holds the development module ${modulePath}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`has ${bytecodeBytes} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return errors;
}
