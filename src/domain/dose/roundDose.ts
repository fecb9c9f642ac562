/** Removes floating-point error from a sum or product of doses: 0.1 + 0.2 becomes 0.3. */
export function roundDose(dose: number): number {
  return Number(dose.toPrecision(12));
}
