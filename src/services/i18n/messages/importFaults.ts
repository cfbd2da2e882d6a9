import { defineMessages } from '../catalogue';

/** Why a file is refused, and why a row of a library file is skipped. */
export const importFaultMessages = defineMessages({
  en: {
    'file.unreadable': 'The device could not read the file. Choose it again.',
    'file.empty': 'The file is empty.',
    'file.tooLarge':
      'The file is too large: the limit is %{limit} MB. Remove what you do not need, or split it.',
    'file.unpacksTooLarge':
      'The workbook is too large: it unpacks to more than %{limit} MB. Copy the sheet of drugs into a new workbook.',
    'file.tooManyCells':
      'The file spans more than %{limit} cells. Copy the table of drugs into a new workbook.',
    'file.tooManyEntries': 'The file has more than %{limit} entries. Split it into smaller files.',
    'file.wrongKind':
      'This is the wrong kind of file. Choose a drug library saved as .xlsx or CSV, or an InfuDojo pack or backup.',
    'file.pdf': 'This is a PDF, which has no cells to read. Ask for the library as .xlsx or CSV.',
    'file.oldWorkbook':
      'This is an old .xls workbook, or one with a password. Open it and save it as .xlsx, with no password.',
    'file.notUtf8':
      'The file is not UTF-8 text, so µ and accents could be misread. In your spreadsheet, save it as “CSV UTF-8” or as .xlsx.',
    'file.damagedWorkbook':
      'The workbook is damaged or incomplete. Open it in a spreadsheet and save it again as .xlsx.',
    'file.unclosedQuote':
      'Row %{row} has a quotation mark (") that is not closed, so the file is damaged from there on. Correct it, or save the sheet again.',
    'file.noTable':
      'No table was found in the file. It needs a row of headers, such as Drug, Amount and Dose unit. The template shows the layout.',
    'file.damagedArchive':
      'This pack or backup is damaged or incomplete. Export it again on the device that it came from.',
    'file.invalidRecord':
      'This pack or backup is damaged: it holds a value that is not valid (%{where}). Export it again on the device that it came from.',
    'file.incompleteBackup':
      'This backup is damaged: part of it is missing. Copy or export it again.',
    'file.newerVersion':
      'A newer version of InfuDojo wrote this file. Update the app on this device to open it.',
    'file.packTooLarge':
      'A pack holds up to %{megabytes} MB and %{entries} entries. Tick less, or export a backup.',
    'row.textOnly': 'It has no amount, dose unit or limit.',
    'row.aboveHeader': 'It stands above the row of headers.',
    'row.extraCells':
      'It has %{found} cells under %{expected} headers. A separator inside a number or a name may have moved its figures.',
    'row.missingCells':
      'It has %{found} cells under %{expected} headers, so a figure may be missing or in the wrong column.',
    'row.noName': 'It has no drug name.',
    'row.nameTooLong': 'A name is longer than %{max} characters.',
    'row.garbled': 'The characters of “%{text}” were garbled before the file was saved.',
    'row.customConcentration':
      'It is a custom concentration, typed at the bedside. This pump needs a fixed amount and volume.',
    'row.noAmount': 'It has no amount of drug, which its dose unit needs.',
    'row.noVolume': 'It has no diluent volume.',
    'row.notPerBag': '“%{column}” does not give the amount in the whole bag or syringe.',
    'row.noUnit': 'The figure under “%{column}” has no unit.',
    'row.noDoseUnit': 'It has no dose unit.',
    'row.noBolusUnit': 'Its bolus needs a unit such as mg or mcg/kg.',
    'row.notANumber': '“%{text}” under “%{column}” is not a number.',
    'row.notADuration': '“%{text}” under “%{column}” is not a clear duration. Write 30 min or 2 h.',
    'row.notARange': '“%{text}” under “%{column}” is not a range such as 1-20.',
    'row.unknownUnit': '“%{text}” under “%{column}” is not a unit that the pump has there.',
    'row.unitMismatch': '“%{column}” is in %{unit}, where %{expected} is expected.',
    'row.unitsDoNotConvert':
      'A dose in %{unit} cannot be worked out from an amount in %{expected}.',
    'row.concentrationMismatch': 'Its amount, volume and concentration do not agree.',
    'row.singleDose':
      'A dose in %{unit} is not a rate. An intermittent drug needs columns of duration limits.',
    'row.notPositive': '“%{column}” is %{value}, and must be more than 0.',
    'row.outOfRange': '“%{column}” is %{value}, and must be from %{min} to %{max}.',
    'row.limitOutOfOrder':
      'Its limits are out of order. They must be hard min ≤ soft min ≤ soft max ≤ hard max.',
    'row.keptLimitOutOfOrder':
      'Its limits cross a stored limit that the file has no column for. Change that one in the Drug Library first.',
    'row.bolusOnIntermittent': 'An intermittent drug cannot have a bolus.',
    'row.invalid': 'It has a figure that an entry cannot hold.',
    'row.repeated': 'It repeats row %{row}.',
    'row.conflict': 'Row %{row} is the same entry with other limits. Keep only the right one.',
    'row.areaConflict': 'An earlier row gives its care area another maximum weight or rate.',
  },
  es: {
    'file.unreadable': 'El dispositivo no pudo leer el archivo. Elíjalo de nuevo.',
    'file.empty': 'El archivo está vacío.',
    'file.tooLarge':
      'El archivo es demasiado grande: el límite es de %{limit} MB. Quite lo que no necesite o divídalo.',
    'file.unpacksTooLarge':
      'El libro es demasiado grande: descomprimido ocupa más de %{limit} MB. Copie la hoja de fármacos en un libro nuevo.',
    'file.tooManyCells':
      'El archivo abarca más de %{limit} celdas. Copie la tabla de fármacos en un libro nuevo.',
    'file.tooManyEntries':
      'El archivo tiene más de %{limit} entradas. Divídalo en archivos más pequeños.',
    'file.wrongKind':
      'Este tipo de archivo no sirve. Elija una biblioteca de fármacos en .xlsx o CSV, o un paquete o una copia de InfuDojo.',
    'file.pdf': 'Es un PDF, que no tiene celdas que leer. Pida la biblioteca en .xlsx o CSV.',
    'file.oldWorkbook':
      'Es un libro .xls antiguo o tiene contraseña. Ábralo y guárdelo como .xlsx, sin contraseña.',
    'file.notUtf8':
      'El archivo no es texto UTF-8, así que µ y los acentos podrían leerse mal. En su hoja de cálculo, guárdelo como «CSV UTF-8» o como .xlsx.',
    'file.damagedWorkbook':
      'El libro está dañado o incompleto. Ábralo en una hoja de cálculo y guárdelo de nuevo como .xlsx.',
    'file.unclosedQuote':
      'La fila %{row} tiene unas comillas (") sin cerrar, así que el archivo está dañado desde ahí. Corríjalo o guarde la hoja de nuevo.',
    'file.noTable':
      'No hay ninguna tabla en el archivo. Necesita una fila de encabezados, como Fármaco, Cantidad y Unidad de dosis. La plantilla muestra el formato.',
    'file.damagedArchive':
      'El archivo del paquete o de la copia está dañado o incompleto. Expórtelo de nuevo en el dispositivo de origen.',
    'file.invalidRecord':
      'El archivo del paquete o de la copia está dañado: contiene un valor no válido (%{where}). Expórtelo de nuevo en el dispositivo de origen.',
    'file.incompleteBackup':
      'La copia está dañada: le falta una parte. Cópiela o expórtela de nuevo.',
    'file.newerVersion':
      'Este archivo es de una versión más reciente de InfuDojo. Actualice la aplicación en este dispositivo para abrirlo.',
    'file.packTooLarge':
      'Un paquete admite hasta %{megabytes} MB y %{entries} entradas. Marque menos o exporte una copia de seguridad.',
    'row.textOnly': 'No tiene cantidad, unidad de dosis ni límites.',
    'row.aboveHeader': 'Está por encima de la fila de encabezados.',
    'row.extraCells':
      'Tiene %{found} celdas bajo %{expected} encabezados. Un separador dentro de un número o un nombre puede haber desplazado sus cifras.',
    'row.missingCells':
      'Tiene %{found} celdas bajo %{expected} encabezados: puede faltar una cifra o estar en otra columna.',
    'row.noName': 'No tiene nombre de fármaco.',
    'row.nameTooLong': 'Un nombre tiene más de %{max} caracteres.',
    'row.garbled': 'Los caracteres de «%{text}» se estropearon antes de guardar el archivo.',
    'row.customConcentration':
      'Es una concentración libre, que se teclea a pie de cama. Esta bomba necesita una cantidad y un volumen fijos.',
    'row.noAmount': 'No tiene cantidad de fármaco, y su unidad de dosis la necesita.',
    'row.noVolume': 'No tiene volumen de diluyente.',
    'row.notPerBag': '«%{column}» no da la cantidad de toda la bolsa o jeringa.',
    'row.noUnit': 'La cifra de «%{column}» no tiene unidad.',
    'row.noDoseUnit': 'No tiene unidad de dosis.',
    'row.noBolusUnit': 'Su bolo necesita una unidad como mg o mcg/kg.',
    'row.notANumber': '«%{text}», en «%{column}», no es un número.',
    'row.notADuration':
      '«%{text}», en «%{column}», no es una duración clara. Escriba 30 min o 2 h.',
    'row.notARange': '«%{text}», en «%{column}», no es un intervalo como 1-20.',
    'row.unknownUnit': '«%{text}», en «%{column}», no es una unidad que la bomba admita ahí.',
    'row.unitMismatch': '«%{column}» está en %{unit}, y se esperaba %{expected}.',
    'row.unitsDoNotConvert':
      'No se puede calcular una dosis en %{unit} a partir de una cantidad en %{expected}.',
    'row.concentrationMismatch': 'Su cantidad, su volumen y su concentración no concuerdan.',
    'row.singleDose':
      'Una dosis en %{unit} no es una velocidad. Un fármaco intermitente necesita columnas de límites de duración.',
    'row.notPositive': '«%{column}» es %{value}, y debe ser mayor que 0.',
    'row.outOfRange': '«%{column}» es %{value}, y debe estar entre %{min} y %{max}.',
    'row.limitOutOfOrder':
      'Sus límites están desordenados. Deben cumplir mín. absoluto ≤ mín. relativo ≤ máx. relativo ≤ máx. absoluto.',
    'row.keptLimitOutOfOrder':
      'Sus límites se cruzan con un límite guardado que no tiene columna en el archivo. Cámbielo antes en la Biblioteca de fármacos.',
    'row.bolusOnIntermittent': 'Un fármaco intermitente no puede tener bolo.',
    'row.invalid': 'Tiene una cifra que una entrada no admite.',
    'row.repeated': 'Repite la fila %{row}.',
    'row.conflict': 'La fila %{row} es la misma entrada con otros límites. Deje solo la correcta.',
    'row.areaConflict': 'Una fila anterior da a su área otro peso u otra velocidad máximos.',
  },
});
