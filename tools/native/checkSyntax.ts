import { readFileSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** The parser represents a missing token, such as a closing brace, as an empty node. */
const SYNTAX_ERROR_RULE = { any: [{ kind: 'ERROR' }, { regex: '^$' }] };

export function checkSyntax(language: 'kotlin' | 'swift', sourcePath: string): string[] {
  return parse(language, readFileSync(sourcePath, 'utf8'))
    .root()
    .findAll({ rule: SYNTAX_ERROR_RULE })
    .map(node => `${sourcePath}:${node.range().start.line + 1}: syntax error`);
}
