import { isBackup, readBackup, type Backup } from './archive/backup';
import { BACKUP_FORMAT, formatOf, jsonIn, PACK_FORMAT } from './archive/envelope';
import { firstLine } from './archive/jsonLines';
import { readPack, type Pack } from './archive/pack';
import { checkFileSize } from './fileLimits';
import { FileProblem } from './fileProblem';
import type { Pace } from './pace';
import { readCsv } from './sheets/readCsv';
import { readWorkbook } from './sheets/readWorkbook';
import type { Sheet } from './sheets/sheet';
import { utf8Text } from './utf8Text';

interface IncomingFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export type OpenedFile =
  | { kind: 'library'; sheets: Sheet[] }
  | { kind: 'pack'; pack: Pack }
  | { kind: 'backup'; backup: Backup };

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** An .xls file, or any workbook that has a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
/** Mail and chat apps may rename a file whose type they do not know. */
const NAME_OF_BACKUP = /json|\.(txt|bin)$|^[^.]*$/i;
const NAME_OF_OTHER_KIND = /\.(docx?|pptx?|rtf|png|jpe?g|gif|heic|webp|mp[34]|mov|db|sqlite|gz)$/i;

function startsWith(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

async function openText(text: string, pace: Pace): Promise<OpenedFile> {
  if (text.trim() === '') throw new FileProblem('empty');
  if (text.includes('\0')) throw new FileProblem('notUtf8');
  if (/^\s*<[!?a-z]/i.test(text)) throw new FileProblem('wrongKind');
  if (!/^\s*(\{|\[\s*[[\]{"\d])/.test(text)) return { kind: 'library', sheets: [readCsv(text)] };

  const json = jsonIn(text);
  if (formatOf(json) === PACK_FORMAT) return { kind: 'pack', pack: await readPack(json, pace) };
  const wasOurs = text.includes(PACK_FORMAT) || text.includes(BACKUP_FORMAT);
  throw new FileProblem(wasOurs ? 'damagedArchive' : 'wrongKind');
}

/** Tells a file's kind from its content, and reads it. It rejects with a `FileProblem`. */
export async function openFile(file: IncomingFile, pace: Pace): Promise<OpenedFile> {
  if (NAME_OF_OTHER_KIND.test(file.name)) throw new FileProblem('wrongKind');
  if (!NAME_OF_BACKUP.test(file.name)) checkFileSize(file.sizeBytes);
  const bytes = await file.readBytes();
  if (isBackup(bytes)) return { kind: 'backup', backup: await readBackup(bytes, pace) };
  checkFileSize(bytes.length);

  if (startsWith(bytes, ZIP)) return { kind: 'library', sheets: await readWorkbook(bytes, pace) };
  if (startsWith(bytes, COMPOUND_FILE)) throw new FileProblem('oldWorkbook');
  if (firstLine(bytes).startsWith('%PDF')) throw new FileProblem('pdf');
  return openText(utf8Text(bytes), pace);
}
