import { createRateEstimator } from './rateEstimator';

test('gives no estimate before bytes have moved', () => {
  const estimator = createRateEstimator();
  estimator.addSample(0, 0);
  estimator.addSample(10_000, 0);

  expect(estimator.estimateRemainingMs(1_000)).toBeNull();
});

test('discards an earlier, faster rate', () => {
  const estimator = createRateEstimator();
  estimator.addSample(0, 0);
  for (let second = 1; second <= 60; second += 1)
    estimator.addSample(second * 1_000, 1_000_000 + second * 100);

  expect(estimator.estimateRemainingMs(1_000)).toBe(10_000);
});
