// Jest and the browser preview run worklets on the JS thread, so these mistakes crash only devices.

import path from 'node:path';
import * as ts from 'typescript';

import { PROJECT_ROOT } from '../projectPaths';

/** Hooks and gesture methods whose inline callbacks the Babel plugin turns into worklets. */
const WORKLET_CONSUMER =
  /^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)$|^with(Timing|Spring|Decay|Repeat)$|\.on(Begin|Start|Update|Change|End|Finalize|Touches[A-Za-z]+)$/;

/** Packages whose functions can run on the UI thread. */
const WORKLET_PACKAGES = [
  'react-native-reanimated',
  'react-native-worklets',
  '@shopify/react-native-skia',
];

/** An identifier in a worklet that refers to a declaration outside it. */
interface Capture {
  worklet: ts.SignatureDeclaration;
  identifier: ts.Identifier;
  /** For an import from a package, the import itself. */
  declaration: ts.Declaration;
}

/** Returns one message for each violation. `filePaths` must include the files that they import. */
export function findWorkletViolations(filePaths: string[]): string[] {
  const program = ts.createProgram(filePaths, {
    jsx: ts.JsxEmit.Preserve,
    noLib: true,
    noResolve: true,
    types: [],
  });
  const checker = program.getTypeChecker();
  return program
    .getSourceFiles()
    .flatMap(listDescendants)
    .filter(isWorklet)
    .flatMap((worklet) => listCaptures(worklet, checker))
    .flatMap((capture) => {
      const reason = findViolationReason(capture);
      return reason
        ? [`${formatLocation(capture.identifier)}: ${capture.identifier.text} ${reason}`]
        : [];
    });
}

function findViolationReason({ worklet, identifier, declaration }: Capture): string | undefined {
  if (isCalled(identifier, declaration) && !canRunOnUiThread(declaration)) {
    return 'is called in a worklet but is not a worklet';
  }
  if (worklet.parameters.some((parameter) => containsNode(parameter, identifier))) {
    return "is a default argument, which is evaluated before the worklet's closure is unpacked";
  }
  const isModuleLevel = !ts.findAncestor(worklet.parent, ts.isFunctionLike);
  const isDeclaredLater =
    declaration.getSourceFile() === worklet.getSourceFile() && declaration.pos >= worklet.end;
  return isModuleLevel && isDeclaredLater ? 'is captured before it is defined' : undefined;
}

function listCaptures(worklet: ts.SignatureDeclaration, checker: ts.TypeChecker): Capture[] {
  return listDescendants(worklet)
    .filter(ts.isIdentifier)
    .filter((identifier) => !ts.findAncestor(identifier, ts.isTypeNode))
    .flatMap((identifier) => {
      const symbol = checker.getSymbolAtLocation(identifier);
      if (!symbol || symbol.flags & ts.SymbolFlags.ClassMember) return [];
      const target =
        symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol;
      const declaration = target.valueDeclaration ?? symbol.declarations?.[0];
      return declaration && !containsNode(worklet, declaration)
        ? [{ worklet, identifier, declaration }]
        : [];
    });
}

/** True for a callee, and for a function passed as a callback to anything but `scheduleOnRN`. */
function isCalled(identifier: ts.Identifier, declaration: ts.Declaration): boolean {
  const call = identifier.parent;
  if (!ts.isCallExpression(call)) return false;
  if (call.expression === identifier) return true;
  return (
    ts.isFunctionLike(getValueNode(declaration)) && call.expression.getText() !== 'scheduleOnRN'
  );
}

function canRunOnUiThread(declaration: ts.Declaration): boolean {
  const importedModule = ts.findAncestor(declaration, ts.isImportDeclaration)?.moduleSpecifier;
  if (importedModule) return WORKLET_PACKAGES.includes((importedModule as ts.StringLiteral).text);
  const value = getValueNode(declaration);
  return isWorklet(value) || value.getText().startsWith('Easing.');
}

function isWorklet(node: ts.Node): node is ts.SignatureDeclaration {
  if (!ts.isFunctionLike(node) || !('body' in node) || !node.body) return false;
  const hasDirective = ts.isBlock(node.body) && node.body.statements[0]?.getText() === "'worklet';";
  return (
    hasDirective ||
    (ts.isCallExpression(node.parent) && WORKLET_CONSUMER.test(node.parent.expression.getText()))
  );
}

function getValueNode(declaration: ts.Declaration): ts.Node {
  return (ts.isVariableDeclaration(declaration) && declaration.initializer) || declaration;
}

function containsNode(container: ts.Node, node: ts.Node): boolean {
  return ts.findAncestor(node, (ancestor) => ancestor === container) !== undefined;
}

function listDescendants(node: ts.Node): ts.Node[] {
  return node.getChildren().flatMap((child) => [child, ...listDescendants(child)]);
}

function formatLocation(node: ts.Node): string {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative(PROJECT_ROOT, sourceFile.fileName)}:${line + 1}`;
}
