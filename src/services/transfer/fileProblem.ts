type FileProblemCode =
  | 'empty'
  | 'tooLarge'
  | 'unpacksTooLarge'
  | 'tooManyCells'
  | 'tooManyEntries'
  | 'wrongKind'
  | 'pdf'
  | 'oldWorkbook'
  | 'notUtf8'
  | 'damagedWorkbook'
  | 'unclosedQuote'
  | 'noTable'
  | 'damagedArchive'
  | 'invalidRecord'
  | 'incompleteBackup'
  | 'newerVersion'
  | 'packTooLarge';

/** Why a whole file is refused. The screen words the code in the user's language. */
export class FileProblem extends Error {
  constructor(
    readonly code: FileProblemCode,
    readonly params: Record<string, string | number> = {},
  ) {
    super(code);
    this.name = 'FileProblem';
  }
}
