import { planTrays } from '../trays';

test.each([
  [0, 30, 12],
  [1500, 30, 12],
  [1501, 36, 14],
  [2600, 41, 16],
  [3000, 46, 18],
  [4100, 51, 20],
])('puts %i g on one tray of %i cm (%i in)', (weightG, diameterCm, diameterIn) => {
  expect(planTrays(weightG)).toEqual({ trayCount: 1, diameterCm, diameterIn, weightPerTrayG: weightG });
});

test('selects the smallest size that holds an equal part', () => {
  expect(planTrays(4200)).toEqual({ trayCount: 2, diameterCm: 41, diameterIn: 16, weightPerTrayG: 2100 });
});

test('selects the fewest trays', () => {
  expect(planTrays(22_500)).toEqual({ trayCount: 6, diameterCm: 51, diameterIn: 20, weightPerTrayG: 3750 });
});
