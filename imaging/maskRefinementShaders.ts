/** Values of the `statistic` uniform of LOCAL_STATISTICS_SHADER. */
export const STATISTIC = { garmentColor: 0, backdropColor: 1, separability: 2 } as const;

/**
 * Describes a mask cell's neighbourhood: the mean garment colour, the mean backdrop colour, or how
 * well colour separates the two. Separability is low for white on white and for busy patterns.
 */
export const LOCAL_STATISTICS_SHADER = `
uniform shader photo;
uniform shader mask;
uniform float statistic;

const float NOISE_VARIANCE = 0.004;

float4 main(float2 position) {
  // rgb accumulates weighted colour, and a accumulates weight.
  float4 garmentSum = float4(0);
  float4 backdropSum = float4(0);
  float2 squareSums = float2(0);
  for (float y = -2; y <= 2; y += 2) {
    for (float x = -2; x <= 2; x += 2) {
      for (float scale = 1; scale <= 2; scale += 1) {
        float2 neighbor = position + scale * float2(x, y);
        float3 color = photo.eval(neighbor).rgb;
        float alpha = mask.eval(neighbor).a;
        float2 weights = max(float2(alpha, 1 - alpha) - 0.9, 0.00001) / (scale * scale);
        garmentSum += weights.x * color.rgb1;
        backdropSum += weights.y * color.rgb1;
        squareSums += weights * dot(color, color);
      }
    }
  }
  float3 garment = garmentSum.rgb / garmentSum.a;
  float3 backdrop = backdropSum.rgb / backdropSum.a;
  if (statistic == ${STATISTIC.garmentColor}) return garment.rgb1;
  if (statistic == ${STATISTIC.backdropColor}) return backdrop.rgb1;

  float variance = squareSums.x / garmentSum.a - dot(garment, garment)
    + squareSums.y / backdropSum.a - dot(backdrop, backdrop);
  float contrast = dot(garment - backdrop, garment - backdrop);
  return float4(contrast / (contrast + 2 * variance + NOISE_VARIANCE));
}
`;

/** A 3 x 3 binomial blur, which turns the mask's stepped edge into a ramp. */
export const SMOOTHED_MASK_SHADER = `
uniform shader mask;

float4 main(float2 position) {
  float sum = 0;
  for (float y = -1; y <= 1; y += 1) {
    for (float x = -1; x <= 1; x += 1) {
      sum += mask.eval(position + float2(x, y)).a * (2 - abs(x)) * (2 - abs(y));
    }
  }
  return float4(sum / 16);
}
`;

/**
 * Runs at full resolution. It moves the smoothed outline, by up to about one mask cell, to where
 * the photo changes from the local garment colour to the local backdrop colour.
 */
export const GUIDED_EDGE_SHADER = `
uniform shader photo;
uniform shader garmentColor;
uniform shader backdropColor;
uniform shader separability;
uniform shader smoothedMask;

const float COLOR_WEIGHT = 0.6;
const float FEATHER = 0.14;
// Inward bias of the score: x where colour cannot locate the edge, and y where it can.
const float2 INSET = float2(0.26, 0.06);
// Shadow changes the backdrop's brightness but not its hue, so brightness counts for less.
const float BRIGHTNESS_DISCOUNT = 0.9;
const float ANTIALIAS_RADIUS = 0.4;

float4 main(float2 position) {
  float3 backdrop = backdropColor.eval(position).rgb;
  float3 difference = garmentColor.eval(position).rgb - backdrop;
  float3 brightnessAxis = normalize(backdrop + 0.01);
  float3 axis = difference - BRIGHTNESS_DISCOUNT * dot(difference, brightnessAxis) * brightnessAxis;
  float3 color = (
    photo.eval(position + ANTIALIAS_RADIUS * float2(0.97, 0.26)).rgb +
    photo.eval(position + ANTIALIAS_RADIUS * float2(-0.71, 0.71)).rgb +
    photo.eval(position + ANTIALIAS_RADIUS * float2(-0.26, -0.97)).rgb
  ) / 3;
  float garmentFraction = dot(color - backdrop, axis) / max(dot(difference, axis), 0.0001);
  // The ramp is centred above 0.5, so that mixed pixels leave no rim of the old backdrop.
  float colorScore = smoothstep(0.3, 1.0, garmentFraction) - 0.5;
  float confidence = separability.eval(position).a;
  float maskScore = smoothedMask.eval(position).a - 0.5;
  float score = maskScore + mix(-INSET.x, COLOR_WEIGHT * colorScore - INSET.y, confidence);
  return float4(smoothstep(-FEATHER, FEATHER, score));
}
`;
