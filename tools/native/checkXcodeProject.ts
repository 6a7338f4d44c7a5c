import { existsSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, PBXVariantGroup, XcodeProject, type PBXBuildFile } from '@bacons/xcode';
import { IOS_SOURCE_DIRECTORY, listFiles } from './files';

const PROJECT_PATH = 'ios/Gramwise.xcodeproj/project.pbxproj';

/** A localised resource is a variant group, whose children have paths relative to ios/. */
function getFilePaths(buildFile: PBXBuildFile): string[] {
  const { fileRef } = buildFile.props;
  if (PBXVariantGroup.is(fileRef)) {
    return fileRef.props.children.map(child => path.join('ios', child.props.path ?? ''));
  }
  return PBXFileReference.is(fileRef) ? [path.relative('.', fileRef.getRealPath())] : [];
}

function checkBuildPhase(
  name: string,
  buildFiles: PBXBuildFile[],
  expectedPaths: string[],
): string[] {
  const listedPaths = buildFiles.flatMap(getFilePaths);
  return [
    ...expectedPaths
      .filter(filePath => !listedPaths.includes(filePath))
      .map(filePath => `${PROJECT_PATH}: ${name} phase omits ${filePath}`),
    ...listedPaths
      .filter(filePath => !existsSync(filePath))
      .map(filePath => `${PROJECT_PATH}: ${name} phase lists the missing file ${filePath}`),
  ];
}

export function checkXcodeProject(): string[] {
  const target = XcodeProject.open(path.resolve(PROJECT_PATH)).rootObject.getMainAppTarget('ios');
  if (!target) return [`${PROJECT_PATH}: has no iOS application target`];

  const sources = listFiles(IOS_SOURCE_DIRECTORY, ['.swift', '.m', '.mm']);
  const resources = [
    ...listFiles(IOS_SOURCE_DIRECTORY, ['.storyboard', '.strings', '.xcassets', '.xcprivacy']),
    ...listFiles('assets/fonts', ['.ttf']),
  ];
  return [
    ...checkBuildPhase('Sources', target.getSourcesBuildPhase().props.files, sources),
    ...checkBuildPhase('Resources', target.getResourcesBuildPhase().props.files, resources),
  ];
}
