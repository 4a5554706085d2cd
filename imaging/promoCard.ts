import type {
  SkData,
  SkImage,
  SkParagraph,
  SkParagraphBuilder,
  SkTextStyle,
} from '@shopify/react-native-skia';
import { sumBy } from 'es-toolkit/math';

import type { Size } from '../types/geometry';
import type { SkiaApi } from '../types/skia';
import { withAsyncDisposal } from './disposal';
import { renderImage } from './images';
import { TextAlign } from './skiaEnums';

export interface PromoCard {
  /** The side of the square, in pixels. */
  edge: number;
  title: string;
  subtitle: string;
  /** Renders the cover at the size that the text leaves for it. */
  renderCover(size: Size): Promise<SkImage>;
}

const FONT_FAMILY = 'PromoCard';
const MAX_LINES_PER_PARAGRAPH = 4;
const PANEL_HEX = '#16181D';

// Lengths are fractions of the card's edge.
const PANEL_PADDING = 0.045;
const PARAGRAPH_GAP = 0.014;
const TITLE_STYLE = { hex: '#FFFFFF', fontSize: 0.048, weight: 700 } as const;
const SUBTITLE_STYLE = { hex: '#D0D4DC', fontSize: 0.03, weight: 400 } as const;

/**
 * Returns a builder that sets text in `fonts`. Phones fall back to their system fonts for any
 * character that `fonts` lack. Reuse it: the native builder has no `dispose`.
 */
export function createPromoParagraphBuilder(skia: SkiaApi, fonts: SkData[]): SkParagraphBuilder {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [index, font] of fonts.entries()) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(font);
    if (!typeface) {
      throw new Error(`MakeFreeTypeFaceFromData failed for fonts[${index}]`);
    }
    fontProvider.registerFont(typeface, FONT_FAMILY);
  }
  return skia.ParagraphBuilder.Make(
    { textAlign: TextAlign.Center, maxLines: MAX_LINES_PER_PARAGRAPH, ellipsis: '…' },
    fontProvider,
  );
}

function buildParagraph(
  builder: SkParagraphBuilder,
  text: string,
  style: SkTextStyle,
  width: number,
): SkParagraph {
  builder.reset();
  const paragraph = builder.pushStyle(style).addText(text).build();
  paragraph.layout(width);
  return paragraph;
}

/** Draws the cover above a panel that grows with its text. The caller disposes the result. */
export function renderPromoCard(
  skia: SkiaApi,
  paragraphBuilder: SkParagraphBuilder,
  card: PromoCard,
): Promise<SkImage> {
  const { edge } = card;
  const padding = edge * PANEL_PADDING;
  const gap = edge * PARAGRAPH_GAP;
  const textBlocks = [
    { text: card.title, ...TITLE_STYLE },
    { text: card.subtitle, ...SUBTITLE_STYLE },
  ].filter((block) => block.text !== '');

  return withAsyncDisposal(async (track) => {
    const paragraphs = textBlocks.map(({ text, hex, fontSize, weight }) => {
      const style: SkTextStyle = {
        color: skia.Color(hex),
        fontFamilies: [FONT_FAMILY],
        fontSize: edge * fontSize,
        fontStyle: { weight },
      };
      return track(buildParagraph(paragraphBuilder, text, style, edge - 2 * padding));
    });
    const textHeight = sumBy(paragraphs, (paragraph) => paragraph.getHeight());
    const panelHeight =
      paragraphs.length === 0 ? 0 : textHeight + gap * (paragraphs.length - 1) + 2 * padding;
    const coverHeight = Math.floor(edge - panelHeight);
    const cover = track(await card.renderCover({ width: edge, height: coverHeight }));

    return renderImage(skia, { width: edge, height: edge }, (canvas) => {
      canvas.clear(skia.Color(PANEL_HEX));
      canvas.drawImage(cover, 0, 0);
      let top = coverHeight + padding;
      for (const paragraph of paragraphs) {
        paragraph.paint(canvas, padding, top);
        top += paragraph.getHeight() + gap;
      }
    });
  });
}
