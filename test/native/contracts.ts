import ts from 'typescript';

import packageJson from '../../package.json';
import {listFiles, readProjectFile} from './projectFiles';

export const URL_SCHEME = 'whichback';
export const APP_VERSION = packageJson.version;
export const CODEGEN_CONFIG = packageJson.codegenConfig;

export const SNAPSHOT_TYPES_PATH = 'src/domain/widget/widgetSnapshot.ts';
export const REMINDER_TYPES_PATH =
  'src/services/ReminderScheduler/ReminderScheduler.ts';
export const RECOGNITION_TYPES_PATH = 'src/specs/NativeTextRecognizer.ts';

function getMembers(filePath: string, typeName: string) {
  const {statements} = ts.createSourceFile(
    filePath,
    readProjectFile(filePath),
    ts.ScriptTarget.Latest,
    true,
  );
  for (const statement of statements) {
    if (
      ts.isInterfaceDeclaration(statement) &&
      statement.name.text === typeName
    ) {
      return statement.members;
    }
    if (
      ts.isTypeAliasDeclaration(statement) &&
      statement.name.text === typeName &&
      ts.isTypeLiteralNode(statement.type)
    ) {
      return statement.type.members;
    }
  }
  throw new Error(`${filePath} declares no object type named ${typeName}.`);
}

/** The fields that an interface or object type declares itself, without inherited ones. */
export function getFieldNames(filePath: string, typeName: string) {
  return getMembers(filePath, typeName)
    .filter(ts.isPropertySignature)
    .map(field => field.name.getText());
}

function getMethodSignatures(filePath: string) {
  return getMembers(filePath, 'Spec')
    .filter(ts.isMethodSignature)
    .map(method => ({
      name: method.name.getText(),
      parameters: method.parameters.map(parameter => ({
        name: parameter.name.getText(),
        type: parameter.type?.getText(),
      })),
    }));
}

function getRegisteredName(filePath: string) {
  const name = /getEnforcing<Spec>\(\s*'(\w+)'/.exec(
    readProjectFile(filePath),
  )?.[1];
  if (name === undefined) {
    throw new Error(`${filePath} does not call getEnforcing.`);
  }
  return name;
}

/** Each Turbo Module with the name that JavaScript requests and its methods. Types are source text. */
export function getTurboModules() {
  return listFiles(CODEGEN_CONFIG.jsSrcsDir, /\.ts$/).map(filePath => ({
    name: getRegisteredName(filePath),
    methods: getMethodSignatures(filePath),
  }));
}
