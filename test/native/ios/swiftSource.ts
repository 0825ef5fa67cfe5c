import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';

import {readProjectFile} from '../projectFiles';

registerDynamicLanguage({swift});

/** The parser recovers from a missing token by inserting a node without text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(findInvalidNodes);
}

export function findSyntaxErrors(source: string) {
  return findInvalidNodes(parse('swift', source).root()).map(
    node => `line ${node.range().start.line + 1}: ${node.kind()}`,
  );
}

function findDeclaration(filePath: string, kind: string, name: string) {
  const declaration = parse('swift', readProjectFile(filePath))
    .root()
    .findAll({rule: {kind}})
    .find(node => node.field('name')?.text() === name);
  if (declaration === undefined) {
    throw new Error(`${filePath} has no ${kind} named ${name}.`);
  }
  return declaration;
}

export function getPropertyNames(filePath: string, structName: string) {
  return findDeclaration(filePath, 'class_declaration', structName)
    .findAll({
      rule: {kind: 'property_declaration', inside: {kind: 'class_body'}},
    })
    .map(property => property.field('name')?.text());
}

/** The keys of the dictionary literals in a function. */
export function getDictionaryKeys(filePath: string, functionName: string) {
  return findDeclaration(filePath, 'function_declaration', functionName)
    .findAll({rule: {kind: 'dictionary_literal'}})
    .flatMap(dictionary => dictionary.fieldChildren('key'))
    .map(key => JSON.parse(key.text()));
}
