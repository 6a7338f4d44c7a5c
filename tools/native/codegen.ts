import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/codegen';
// Unlike Gradle, the command line ignores `javaPackageName`.
const JAVA_PACKAGE_PATH = 'com/facebook/fbreact/specs';

export interface GeneratedSpecs {
  iosHeaderPath: string;
  javaDirectory: string;
}

/** Throws, with codegen's output, when a spec is invalid. */
export function runCodegen(): GeneratedSpecs {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const cliArguments = ['codegen', '--platform', 'all', '--outputPath', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
  });
  return {
    iosHeaderPath: `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/AppSpecs/AppSpecs.h`,
    javaDirectory: `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/${JAVA_PACKAGE_PATH}`,
  };
}
