import { PDFDocument, StandardFonts, type PDFFont, type PDFPage } from 'pdf-lib';
import { PAPER } from '@/services/printer/printer.types';

const POINTS_PER_PIXEL = 0.75;
/** Bitmap pixels per CSS pixel. */
const RASTER_SCALE = 2;
/** The standard PDF fonts cannot encode these. The bitmap still shows them. */
const UNSUPPORTED_CHARACTERS = /[^\u0020-\u007e\u00a0-\u00ff–’“”]/gu;

function loadFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position:fixed;left:100vw;width:1000px;visibility:hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** Renders `section` through an SVG `foreignObject`, and returns a JPEG data URL. */
async function rasterizeSection(section: Element): Promise<string> {
  const { width, height } = section.getBoundingClientRect();
  const root = section.ownerDocument.documentElement.cloneNode() as HTMLElement;
  const body = document.createElement('body');
  body.append(section.cloneNode(true));
  root.append(section.ownerDocument.head.cloneNode(true), body);
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" style="background:white">` +
    `<foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(root)}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = width * RASTER_SCALE;
  canvas.height = height * RASTER_SCALE;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.9);
}

/** Draws each text node of `section` at its position. The bitmap covers it, but the page is searchable. */
function drawTextLayer(page: PDFPage, font: PDFFont, section: Element): void {
  const origin = section.getBoundingClientRect();
  const walker = section.ownerDocument.createTreeWalker(section, NodeFilter.SHOW_TEXT);
  const range = section.ownerDocument.createRange();
  page.setFont(font);
  while (walker.nextNode()) {
    range.selectNode(walker.currentNode);
    const text = range.toString().replace(UNSUPPORTED_CHARACTERS, '?');
    const [firstLine] = range.getClientRects();
    if (!firstLine) continue;
    page.drawText(text, {
      x: PAPER.margin + (firstLine.left - origin.left) * POINTS_PER_PIXEL,
      y: PAPER.height - PAPER.margin - (firstLine.bottom - origin.top) * POINTS_PER_PIXEL,
      size: (firstLine.width * POINTS_PER_PIXEL) / font.widthOfTextAtSize(text, 1),
    });
  }
}

/** Converts each `.page` element of `html` to a PDF page: a bitmap over a text layer. */
export async function convertHtmlToPdf(html: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);

  const frame = await loadFrame(html);
  try {
    pdf.setTitle(frame.contentDocument?.title ?? '');
    for (const section of frame.contentDocument?.querySelectorAll('.page') ?? []) {
      const page = pdf.addPage([PAPER.width, PAPER.height]);
      const image = await pdf.embedJpg(await rasterizeSection(section));
      const size = image.scale(POINTS_PER_PIXEL / RASTER_SCALE);
      drawTextLayer(page, font, section);
      page.drawImage(image, { ...size, x: PAPER.margin, y: PAPER.height - PAPER.margin - size.height });
    }
  } finally {
    frame.remove();
  }
  return pdf.save();
}
