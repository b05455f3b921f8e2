export type TrayPlan = { trayCount: number; diameterCm: number; diameterIn: number; weightPerTrayG: number };

const LARGEST_TRAY_SIZE = { diameterCm: 51, diameterIn: 20, capacityG: 4100 };

/** Round trays, smallest first. `capacityG` is edible weight, model-estimated at 2 g per square centimeter. */
const TRAY_SIZES = [
  { diameterCm: 30, diameterIn: 12, capacityG: 1500 },
  { diameterCm: 36, diameterIn: 14, capacityG: 2000 },
  { diameterCm: 41, diameterIn: 16, capacityG: 2600 },
  { diameterCm: 46, diameterIn: 18, capacityG: 3300 },
  LARGEST_TRAY_SIZE,
];

/** Selects the fewest trays, then the smallest size that holds an equal part of `servedWeightG`. */
export function planTrays(servedWeightG: number): TrayPlan {
  const trayCount = Math.max(1, Math.ceil(servedWeightG / LARGEST_TRAY_SIZE.capacityG));
  const weightPerTrayG = servedWeightG / trayCount;
  const [{ diameterCm, diameterIn }] = TRAY_SIZES.filter(({ capacityG }) => capacityG >= weightPerTrayG);
  return { trayCount, diameterCm, diameterIn, weightPerTrayG };
}
