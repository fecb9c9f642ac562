import { INTENSITIES, type Intensity } from '../domain/schemas/timedNote';

export const MAX_INTENSITY = Math.max(...INTENSITIES);

export const INTENSITY_LABELS: Record<Intensity, string> = {
  0: 'No effect',
  1: 'Barely noticeable',
  2: 'Mild',
  3: 'Moderate',
  4: 'Strong',
  5: 'Very strong',
};

export function describeIntensity(intensity: Intensity): string {
  return `${INTENSITY_LABELS[intensity]}, ${intensity} of ${MAX_INTENSITY}`;
}
