// Each function returns method signatures in a normal form, so that a generated spec and its
// implementation can be compared as strings.

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

function getKotlinType(javaType: string): string {
  return KOTLIN_TYPES_BY_JAVA_TYPE[javaType] ?? javaType;
}

function listMatches(source: string, pattern: RegExp): string[] {
  return source.match(pattern) ?? [];
}

/** The abstract methods of a generated Java spec, as `name(Type, Type): ReturnType` in Kotlin. */
export function getJavaSpecSignatures(source: string): string[] {
  return [...source.matchAll(/public abstract (\w+) (\w+)\(([^)]*)\);/g)].map(
    ([, returnType = '', name, parameters = '']) => {
      const types = listMatches(parameters, /\w+(?= \w+(,|$))/g).map(getKotlinType);
      return `${name}(${types.join(', ')}): ${getKotlinType(returnType)}`;
    },
  );
}

export function getKotlinOverrideSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g)].map(
    ([, name, parameters = '', returnType = 'Unit']) =>
      `${name}(${listMatches(parameters, /(?<=: )\w+/g).join(', ')}): ${returnType}`,
  );
}

/** Instance method declarations or definitions, on one line each. */
export function getObjectiveCSignatures(source: string): string[] {
  return listMatches(source, /^- \([^;{]+/gm).map(text => text.replace(/\s+/g, ' ').trim());
}

/** The signatures of each `@protocol <moduleName>Spec` in a generated header. */
export function getProtocolSignatures(header: string): Map<string, string[]> {
  return new Map(
    [...header.matchAll(/@protocol (\w+)Spec\b([\s\S]*?)@end/g)].map(
      ([, moduleName = '', body = '']) => [moduleName, getObjectiveCSignatures(body)],
    ),
  );
}
