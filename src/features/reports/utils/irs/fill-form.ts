import fontkit from '@pdf-lib/fontkit';
import { ParseSpeeds, PDFDocument, PDFName, PDFTextField, type PDFFont } from 'pdf-lib';
import type { Assets } from '@/services/assets/assets.types';
import type { Filing } from '../../types/filing.types';
import { findBlankForm } from './blank-forms';
import { addContinuationSheets } from './continuation-sheet';
import { fitFontSize } from './font-size';
import { buildFormEntries } from './form-entries';

/** Embedded because the form's own font has no glyphs for letters such as Ł and İ. */
const FONT_PATH = 'forms/Inter-SemiBold-Latin.ttf';

function fillTextField(field: PDFTextField, text: string, font: PDFFont): void {
  const [widget] = field.acroField.getWidgets();
  field.setText(text);
  if (widget) field.setFontSize(fitFontSize(font, text, widget.getRectangle().width));
  // `font` is not in the form's default resources, so the field keeps the form's own font for later edits.
  const defaultAppearance = field.acroField.getDefaultAppearance();
  field.updateAppearances(font);
  if (defaultAppearance) field.acroField.setDefaultAppearance(defaultAppearance);
}

/** Acrobat would display the unfilled XFA form, and lock a file whose usage-rights signature is invalid. */
function removeAcrobatExtensions({ catalog }: PDFDocument): void {
  catalog.AcroForm()?.delete(PDFName.of('XFA'));
  catalog.AcroForm()?.delete(PDFName.of('SigFlags'));
  catalog.delete(PDFName.of('Perms'));
}

/** Fills the bundled IRS form for `filing.year`, leaving its fields editable. */
export async function fillForm(filing: Filing, assets: Assets): Promise<Uint8Array> {
  const blankForm = findBlankForm(filing.year);
  if (!blankForm) throw new Error(`No Form 2555 is bundled for filing.year ${filing.year}.`);
  // By default pdf-lib yields through setTimeout while it parses and saves, which costs a frame each time.
  const pdf = await PDFDocument.load(await assets.read(blankForm.assetPath), {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  removeAcrobatExtensions(pdf);
  pdf.registerFontkit(fontkit);
  // Embedded whole: fontkit's subsetter corrupts a TrueType font that has glyphs of odd byte length.
  const font = await pdf.embedFont(await assets.read(FONT_PATH), { subset: false });

  const form = pdf.getForm();
  const { textFields, checkBoxes, overflowRows } = buildFormEntries(filing, blankForm.fields);
  // `form.getTextField` would traverse the whole field tree on each call.
  const fieldsByName = new Map(form.getFields().map((field) => [field.getName(), field]));
  for (const [name, text] of textFields) {
    const field = fieldsByName.get(name);
    if (!(field instanceof PDFTextField))
      throw new Error(`${blankForm.assetPath} has no text field ${name}.`);
    fillTextField(field, text, font);
  }
  for (const name of checkBoxes) form.getCheckBox(name).check();
  if (overflowRows.length > 0) addContinuationSheets(pdf, font, filing, overflowRows);
  // Object streams would halve the file, but deflating them in JavaScript nearly doubles the export time.
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity, updateFieldAppearances: false });
}
