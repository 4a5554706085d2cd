/**
 * Describes the nearby cells whose mask value is `side`: 1 for garment, 0 for backdrop. The result
 * is their mean colour, premultiplied by an alpha of one minus their standard deviation.
 */
export const LOCAL_COLOR_SHADER = `
uniform shader photo;
uniform shader mask;
uniform float side;

// rgb accumulates weighted colour, and a accumulates its weighted squared length.
float4 sums = float4(0);
float weightSum = 0;

void addSample(float2 position) {
  float3 color = photo.eval(position).rgb;
  float weight = max(0.1 - abs(mask.eval(position).a - side), 0.00001);
  sums += weight * float4(color, dot(color, color));
  weightSum += weight;
}

void addRing(float2 center, float2 offset) {
  float2 perpendicular = float2(-offset.y, offset.x);
  addSample(center + offset);
  addSample(center - offset);
  addSample(center + perpendicular);
  addSample(center - perpendicular);
}

float4 main(float2 position) {
  addRing(position, float2(0.5, 0.5));
  addRing(position, float2(2.5, 1.5));
  addRing(position, float2(4.5, -0.5));
  float4 means = sums / weightSum;
  float deviation = sqrt(max(means.a - dot(means.rgb, means.rgb), 0));
  return means.rgb1 * (1 - deviation);
}
`;

/** Four bilinear samples make a 3 x 3 binomial blur, which turns a stepped edge into a ramp. */
export const SMOOTHED_MASK_SHADER = `
uniform shader mask;

float4 main(float2 position) {
  return float4(
    mask.eval(position + float2(-0.5, -0.5)).a + mask.eval(position + float2(0.5, -0.5)).a +
    mask.eval(position + float2(-0.5, 0.5)).a + mask.eval(position + float2(0.5, 0.5)).a
  ) / 4;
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
uniform shader smoothedMask;

const float COLOR_WEIGHT = 0.6;
const float FEATHER = 0.14;
// Inward bias of the score: x where colour cannot locate the edge, and y where it can.
const float2 INSET = float2(0.26, 0.06);
// Shadow changes the backdrop's brightness but not its hue, so brightness counts for less.
const float BRIGHTNESS_DISCOUNT = 0.9;
const float ANTIALIAS_RADIUS = 0.4;
const float NOISE_VARIANCE = 0.004;

float getColorCorrection(float2 position) {
  float4 garmentSample = garmentColor.eval(position);
  float4 backdropSample = backdropColor.eval(position);
  float3 backdrop = backdropSample.rgb / backdropSample.a;
  float3 difference = garmentSample.rgb / garmentSample.a - backdrop;

  // Confidence in colour is low for white on white and for busy patterns.
  float contrast = dot(difference, difference);
  float2 deviations = 1 - float2(garmentSample.a, backdropSample.a);
  float confidence = contrast / (contrast + 2 * dot(deviations, deviations) + NOISE_VARIANCE);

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
  return mix(-INSET.x, COLOR_WEIGHT * colorScore - INSET.y, confidence);
}

float4 main(float2 position) {
  float score = smoothedMask.eval(position).a - 0.5 + getColorCorrection(position);
  return float4(smoothstep(-FEATHER, FEATHER, score));
}
`;
