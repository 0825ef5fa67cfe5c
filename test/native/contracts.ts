import {readFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import ts from 'typescript';

import packageJson from '../../package.json';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const URL_SCHEME = 'whichback';
export const APP_VERSION = packageJson.version;
export const CODEGEN_CONFIG = packageJson.codegenConfig;

/** Every `filePath` in this module is relative to the project's root. */
export function readProjectFile(filePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Throws on any XML error or warning. */
export function parseXmlFile(filePath: string) {
  return new DOMParser({onError: onWarningStopParsing}).parseFromString(
    readProjectFile(filePath),
    'text/xml',
  );
}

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
      returnType: method.type?.getText(),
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
  return ts.sys
    .readDirectory(path.join(PROJECT_DIRECTORY, CODEGEN_CONFIG.jsSrcsDir))
    .map(absolutePath => path.relative(PROJECT_DIRECTORY, absolutePath))
    .map(filePath => ({
      filePath,
      name: getRegisteredName(filePath),
      methods: getMethodSignatures(filePath),
    }));
}
