import type * as Skia from '@shopify/react-native-skia';

// The library's root module needs React Native, so code that also runs in Node cannot import its
// enums as values. Each annotation makes the compiler check the numbers against the library.

export const AlphaType: Pick<typeof Skia.AlphaType, 'Opaque' | 'Premul' | 'Unpremul'> = {
  Opaque: 1,
  Premul: 2,
  Unpremul: 3,
};

export const BlendMode: Pick<
  typeof Skia.BlendMode,
  'Src' | 'SrcOver' | 'DstIn' | 'DstOut' | 'SrcATop'
> = { Src: 1, SrcOver: 3, DstIn: 6, DstOut: 8, SrcATop: 9 };

export const ClipOp: Pick<typeof Skia.ClipOp, 'Difference' | 'Intersect'> = {
  Difference: 0,
  Intersect: 1,
};

export const ColorType: Pick<typeof Skia.ColorType, 'RGBA_8888' | 'Gray_8' | 'RGBA_F32'> = {
  RGBA_8888: 4,
  Gray_8: 14,
  RGBA_F32: 18,
};

export const FilterMode: Pick<typeof Skia.FilterMode, 'Nearest' | 'Linear'> = {
  Nearest: 0,
  Linear: 1,
};

export const ImageFormat: Pick<typeof Skia.ImageFormat, 'JPEG' | 'PNG'> = { JPEG: 3, PNG: 4 };

export const MipmapMode: Pick<typeof Skia.MipmapMode, 'None' | 'Nearest' | 'Linear'> = {
  None: 0,
  Nearest: 1,
  Linear: 2,
};

export const PaintStyle: Pick<typeof Skia.PaintStyle, 'Stroke'> = { Stroke: 1 };

export const StrokeCap: Pick<typeof Skia.StrokeCap, 'Round'> = { Round: 1 };

export const StrokeJoin: Pick<typeof Skia.StrokeJoin, 'Round'> = { Round: 1 };

export const TileMode: Pick<typeof Skia.TileMode, 'Clamp'> = { Clamp: 0 };

export const TextAlign: Pick<typeof Skia.TextAlign, 'Center'> = { Center: 2 };
