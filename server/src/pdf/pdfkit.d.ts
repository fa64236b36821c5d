import type { Font } from "fontkit"

// PDFKit accepts a parsed font, which @types/pdfkit does not declare.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(font: Font): this
    }
  }
}
