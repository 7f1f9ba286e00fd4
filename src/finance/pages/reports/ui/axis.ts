const TARGET_INTERVAL_COUNT = 4;

/** Returns ascending round values that include zero and span all of `values`. */
export function listAxisTicks(values: number[]): number[] {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  const roughStep = Math.max((max - min) / TARGET_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 2.5, 5].find(factor => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.max(Math.ceil(max / step) - firstIndex + 1, 2);
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}
