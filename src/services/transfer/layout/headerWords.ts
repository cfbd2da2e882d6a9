import { foldText } from '@/utils/bilingual';
import { remembered } from '@/utils/remembered';

import { readUnit } from '../entries/readUnit';
import { wordList } from '../wordList';

const SPELLINGS = {
  area: `area areas carearea profile profiles perfil cca ward department dept departamento service
    servicio location ubicacion planta`,
  drug: `drug drugs medication medications medicine med agent fluid fluids product farmaco farmacos
    medicamento medicamentos medicacion droga producto`,
  name: 'name nombre',
  generic: 'generic generico',
  therapy: 'therapy terapia indication indicacion modifier protocol protocolo',
  label: 'label etiqueta',
  spanish: 'spanish espanol castellano es',
  english: 'english ingles',
  copy: 'copy copia',
  amount: 'amount amt quantity qty cantidad cant',
  unit: 'unit units uom mode unidad unidades ud uds modo',
  volume: 'volume vol volumen size',
  diluent: 'diluent diluyente disolvente',
  concentration: 'concentration conc strength dilution concentracion dilucion preparacion',
  dose: 'dose doses dosing dosage dosis dosificacion',
  rate: 'rate flow velocidad ritmo flujo caudal',
  duration: 'duration time duracion tiempo',
  bolus: 'bolus bolo bolos',
  loading: 'loading load carga',
  cap: 'cap tope',
  shortest: 'shortest',
  weight: 'weight wt kg peso',
  total: 'total',
  soft: 'soft relative relativo relativa relativos rel blando blanda blandos flexible suave',
  hard: 'hard absolute absoluto absoluta absolutos abs duro dura duros rigido rigida estricto',
  min: 'min minimum lower low floor minimo minima inferior inf bajo lri lir',
  max: 'max maximum upper high ceiling techo maximo maxima superior sup alto lrs lsr',
  range: 'range rango intervalo',
  limit: 'limit limits guardrail guardrails lim limite limites',
  /** Settings of a real pump that this one does not have. */
  foreign: `initial inicial default defecto starting start bsa patient paciente
    vtbi vai kvo mva pressure presion occlusion oclusion air aire pca lockout bloqueo daily diaria
    cumulative acumulada increment incremento titration age edad`,
  filler: `of the in de del la el en value valor infusion perfusion continuous continua standard
    estandar final care clinical clinica clinico asistencial cuidados bag bolsa container envase
    administration admin administracion maintenance mantenimiento display displayed measure medida
    iv number numero`,
};

export type Concept = Exclude<keyof typeof SPELLINGS, 'filler'>;

const CONCEPTS = wordList(SPELLINGS);

const PHRASES: [RegExp, string][] = [
  [/\b(care|clinical|nursing|hospital) unit\b|\bpatient care area\b/, 'area'],
  [/\bunidad (asistencial|clinica|de (cuidados|hospitalizacion|enfermeria))\b/, 'area'],
  [/\bprincipio activo\b|\bactive ingredient\b/, 'generic'],
  [/\bclinical use\b|\buso clinico\b/, 'therapy'],
  [/\bfinal vol(ume)?\b|\bvol(umen)? final\b/, 'total volume'],
  [/^(infusion|perfusion)$/, 'name'],
  [/\b(lhl|hll|hardmin|lai|lia|ldi)\b/, 'hard min'],
  [/\b(lsl|sll|softmin|lbi)\b/, 'soft min'],
  [/\b(usl|sul|softmax|lbs)\b/, 'soft max'],
  [/\b(uhl|hul|hardmax|lsa|lds)\b|\blas$/, 'hard max'],
];

const BRACKETS = /[([]([^()[\]]*)[)\]]/g;
/** `(per mL)` or `(por vial)`, but not `(per bag)` or `(per pharmacy)`. */
const PER = /(?:^|\s)(?:per |por |\/ ?)(ml|kg|m2|l|lit(?:re|er|ro)|vial|amp[a-z]*|frasco)$/;
/** Units and scales that the pump does not have. A figure under one is never read at face value. */
const FOREIGN_UNIT =
  /^(secs?|seconds?|seg|segundos?|lb|pounds|libras)\.?$|\b(thousands?|millions?|miles|millones)\b|^[x×] ?1[., ]?0/;
const LONGEST_HEADER = 200;

export interface HeaderWords {
  concepts: ReadonlySet<Concept>;
  /** Whether every word outside a note is known. Only such a header is taken without asking. */
  understood: boolean;
  /** Whether a note in brackets may change what the figures mean, as `(per kg)` does. */
  weightyNote: boolean;
  /** As written, or empty. */
  unit: string;
  /** What a note says that each figure is for, such as `ml` or `vial`. Or empty. */
  per: string;
}

function conceptsIn(text: string): { concepts: Concept[]; understood: boolean } {
  const spaced = foldText(text).replace(/[\s._\-:,/*]+/g, ' ');
  const plain = PHRASES.reduce((all, [phrase, same]) => all.replace(phrase, same), spaced.trim());
  const meanings = plain
    .split(' ')
    .filter(Boolean)
    .map((word) => CONCEPTS.get(word));
  return {
    concepts: meanings.filter((meaning) => meaning !== undefined && meaning !== 'filler'),
    understood: !meanings.includes(undefined),
  };
}

/** `SoftMax` is two words, but `mL` and `MáX` are one. */
function withCamelCaseSplit(word: string): string {
  return CONCEPTS.has(foldText(word)) ? word : word.replace(/([a-z]{2})([A-Z])/g, '$1 $2');
}

/** Outside brackets, `units` and `min` are words of the header. */
function isUnitWord(word: string): boolean {
  return readUnit(word) !== null && !conceptsIn(word).understood;
}

function isWeighty(note: string): boolean {
  const harmless: Concept[] = ['limit', 'dose', 'unit', 'drug'];
  const hasMeaning = conceptsIn(note).concepts.some((concept) => !harmless.includes(concept));
  return hasMeaning || /[/%×]|\d{2}/.test(note) || note.split(/\s+/).some(isUnitWord);
}

export const readHeader = remembered((written): HeaderWords => {
  const header = written.normalize('NFKC').replace(/\bm[ _]l\b/i, 'mL');
  const words = header
    .replace(BRACKETS, ' ')
    .replace(/\s*\/\s*/g, '/')
    .split(/[\s_,]+/)
    .flatMap((word) => withCamelCaseSplit(word).split(' '));
  let unit = words.find(isUnitWord) ?? '';
  const outside = conceptsIn(words.filter((word) => word !== unit).join(' '));
  const concepts = new Set(outside.concepts);
  const minIsMinutes = concepts.has('duration') || concepts.has('min') || concepts.has('max');
  let weightyNote = false;
  let per = '';

  for (const [, bracketed = ''] of header.matchAll(BRACKETS)) {
    const note = bracketed.trim().replace(/^(in|en) /i, '');
    const inside = conceptsIn(note);
    const isMinimum = !minIsMinutes && inside.concepts.join() === 'min' && inside.understood;
    // `(s)` is seconds under a duration, and a plural in `Limit(s)`.
    const isSeconds = concepts.has('duration') && note === 's' && header.includes(' (s)');
    if ((readUnit(note) && !isMinimum) || isSeconds || FOREIGN_UNIT.test(foldText(note))) {
      unit = note;
    } else if (inside.understood && !inside.concepts.includes('unit')) {
      inside.concepts.forEach((concept) => concepts.add(concept));
    } else {
      weightyNote ||= isWeighty(note);
      per ||= PER.exec(foldText(note))?.[1] ?? '';
    }
  }
  return { concepts, understood: outside.understood, weightyNote, unit, per };
});

export function isHeaderText(text: string): boolean {
  if (text.length > LONGEST_HEADER || !/^[\s*]*[^\d\s]/.test(text)) return false;
  const { concepts, understood } = readHeader(text);
  return understood && concepts.size > 0;
}
