import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../types/skia';
import type { ColorProfile } from './colorProfile';
import { compileShader } from './drawing';
import { getImageSize, renderImage } from './images';
import { FilterMode, MipmapMode, TileMode } from './skiaEnums';

const CONVERSION_SHADER = `
  uniform shader image;
  uniform float3x3 rgbToXyz;
  uniform float g, a, b, c, d, e, f;

  const float3x3 XYZ_TO_SRGB = float3x3(
     3.134112, -0.978787,  0.071983,
    -1.617392,  1.916280, -0.228986,
    -0.490633,  0.033455,  1.405385);

  half4 main(float2 position) {
    float4 color = unpremul(image.eval(position));
    float3 decoded = mix(c * color.rgb + f, pow(a * color.rgb + b, float3(g)) + e, step(d, color.rgb));
    float3 rgb = saturate(XYZ_TO_SRGB * (rgbToXyz * decoded));
    float3 encoded = mix(12.92 * rgb, 1.055 * pow(rgb, float3(1 / 2.4)) - 0.055, step(0.0031308, rgb));
    return half4(encoded * color.a, color.a);
  }
`;

/**
 * Converts pixel values from `profile` to sRGB. `untaggedImage` must carry no colour space of its
 * own: CanvasKit would apply it while drawing, and native Skia would not. The caller disposes the
 * result.
 */
export function convertToSrgb(
  skia: SkiaApi,
  untaggedImage: SkImage,
  profile: ColorProfile,
): SkImage {
  return renderImage(skia, getImageSize(untaggedImage), (canvas, track) => {
    const effect = compileShader({ skia, track }, CONVERSION_SHADER);
    const { g, a, b, c, d, e, f } = profile.transferFunction;
    const uniforms = [...profile.rgbToXyz, g, a, b, c, d, e, f];
    const imageShader = untaggedImage.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Nearest,
      MipmapMode.None,
    );
    const paint = track(skia.Paint());
    paint.setShader(track(effect.makeShaderWithChildren(uniforms, [track(imageShader)])));
    canvas.drawPaint(paint);
  });
}
