import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { ANDROID_SOURCE_DIRECTORY, IOS_SOURCE_DIRECTORY, listFiles } from './files';
import {
  getJavaSpecSignatures,
  getKotlinOverrideSignatures,
  getObjectiveCSignatures,
  getProtocolSignatures,
} from './signatures';

/** Spec files are named after their module. Codegen skips the other platform's suffix. */
function listModuleNames(excludedSuffix: 'Android' | 'IOS'): string[] {
  return listFiles(codegenConfig.jsSrcsDir, ['.ts'])
    .map(specPath => path.basename(specPath, '.ts'))
    .filter(moduleName => !moduleName.endsWith(excludedSuffix));
}

function checkImplementation(
  sourcePath: string,
  expectedSignatures: string[],
  getSignatures: (source: string) => string[],
): string[] {
  if (!existsSync(sourcePath)) return [`${sourcePath}: file is missing`];
  if (expectedSignatures.length === 0) return [`${sourcePath}: codegen produced no method for it`];
  const signatures = getSignatures(readFileSync(sourcePath, 'utf8'));
  return expectedSignatures
    .filter(signature => !signatures.includes(signature))
    .map(signature => `${sourcePath}: does not implement ${signature}`);
}

/** Module `X` is the class `RCTX` in Modules/RCTX.mm, listed in `modulesProvider`. */
export function checkIosModules(headerPath: string): string[] {
  const providers: Record<string, string> = codegenConfig.ios.modulesProvider;
  const protocols = getProtocolSignatures(readFileSync(headerPath, 'utf8'));

  return listModuleNames('Android').flatMap(moduleName => {
    const signatures = protocols.get(moduleName) ?? [];
    const className = `RCT${moduleName}`;
    const sourcePath = `${IOS_SOURCE_DIRECTORY}/Modules/${className}.mm`;
    const errors = checkImplementation(sourcePath, signatures, getObjectiveCSignatures);
    if (providers[moduleName] !== className) {
      errors.push(`package.json: modulesProvider does not map ${moduleName} to ${className}`);
    }
    return errors;
  });
}

/** Module `X` is the class `XModule` in modules/XModule.kt, listed in `GramwisePackage`. */
export function checkAndroidModules(javaDirectory: string): string[] {
  const packagePath = `${ANDROID_SOURCE_DIRECTORY}/modules/GramwisePackage.kt`;
  const packageSource = readFileSync(packagePath, 'utf8');

  return listModuleNames('IOS').flatMap(moduleName => {
    const specPath = `${javaDirectory}/${moduleName}Spec.java`;
    if (!existsSync(specPath)) return [`${specPath}: codegen did not produce this file`];
    const signatures = getJavaSpecSignatures(readFileSync(specPath, 'utf8'));
    const sourcePath = `${ANDROID_SOURCE_DIRECTORY}/modules/${moduleName}Module.kt`;
    const errors = checkImplementation(sourcePath, signatures, getKotlinOverrideSignatures);
    if (!packageSource.includes(`${moduleName}Spec.NAME to ::${moduleName}Module`)) {
      errors.push(`${packagePath}: does not register ${moduleName}Module`);
    }
    return errors;
  });
}
