import path from 'node:path';
import {parse} from '@bacons/xcode/json';

import {readProjectFile} from '../projectFiles';

export const CONFIGURATIONS = ['Debug', 'Release'];

const projectFile = parse(
  readProjectFile('ios/Whichback.xcodeproj/project.pbxproj'),
);

export const objectsById = projectFile.objects;
export const project = objectsById[projectFile.rootObject];

export function getObjects(ids: string[]) {
  return ids.map(id => objectsById[id]);
}

export function getTarget(targetName: string) {
  return getObjects(project.targets).find(({name}) => name === targetName);
}

/** A file's or group's path from the project's root, through its parent groups. */
function resolvePath(id: string): string {
  const parentId = Object.keys(objectsById).find(candidateId =>
    objectsById[candidateId].children?.includes(id),
  );
  return path.join(
    parentId ? resolvePath(parentId) : 'ios',
    objectsById[id].path ?? '',
  );
}

/** A localised resource gives one path for each language. */
export function listPhaseFiles(targetName: string, phaseType: string) {
  return getObjects(getTarget(targetName).buildPhases)
    .filter(({isa}) => isa === phaseType)
    .flatMap(({files}) => getObjects(files))
    .flatMap(({fileRef}) => objectsById[fileRef].children ?? [fileRef])
    .map(resolvePath);
}

/** The project's settings, overridden by the target's. */
export function getBuildSettings(targetName: string, configuration: string) {
  const [projectSettings, targetSettings] = [
    project,
    getTarget(targetName),
  ].map(
    ({buildConfigurationList}) =>
      getObjects(objectsById[buildConfigurationList].buildConfigurations).find(
        ({name}) => name === configuration,
      ).buildSettings,
  );
  return {...projectSettings, ...targetSettings};
}
