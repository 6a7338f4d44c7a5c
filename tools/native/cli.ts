// Checks the native projects as far as is possible without a platform SDK. It compiles nothing.
import { checkAndroidModules, checkIosModules } from './checkModules';
import { checkSyntax } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';
import { runCodegen } from './codegen';
import { ANDROID_SOURCE_DIRECTORY, IOS_SOURCE_DIRECTORY, listFiles } from './files';

const { iosHeaderPath, javaDirectory } = runCodegen();
const swiftPaths = listFiles(IOS_SOURCE_DIRECTORY, ['.swift']);
const kotlinPaths = listFiles(ANDROID_SOURCE_DIRECTORY, ['.kt']);

const errors = [
  ...swiftPaths.flatMap(sourcePath => checkSyntax('swift', sourcePath)),
  ...kotlinPaths.flatMap(sourcePath => checkSyntax('kotlin', sourcePath)),
  ...checkIosModules(iosHeaderPath),
  ...checkAndroidModules(javaDirectory),
  ...checkXcodeProject(),
];

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    `Native check passed: ${swiftPaths.length} Swift and ${kotlinPaths.length} Kotlin files ` +
      'parse, every spec method is implemented, and the Xcode project lists every file.',
  );
}
