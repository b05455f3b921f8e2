import { findTrimProposal, minimizeSurplus } from '../minimizeSurplus';
import { buildFruit, buildZones, indexFruits } from './fruitFixtures';

/** Takes `[fruitId, sharePct, unitWeightG, role]` for each zone. The platter serves 1,000 g, so 1% is 10 g. */
function buildInput(rows) {
  const fruits = rows.map(([fruitId, , unitWeightG, role = 'main']) => buildFruit(fruitId, { unitWeightG, role }));
  return { platter: { guestCount: 10, portionPct: 100, zones: buildZones(rows) }, fruitsById: indexFruits(fruits) };
}

function runMinimizer(rows, keptFruitIds) {
  const { platter, fruitsById } = buildInput(rows);
  return minimizeSurplus(platter, fruitsById, keptFruitIds);
}

function getShares({ zones }) {
  return zones.map(({ sharePct }) => sharePct);
}

describe('minimizeSurplus', () => {
  const rowsWithLargeMelon = [
    ['grape', 30, 500],
    ['melon', 20, 2000],
    ['kiwi', 25, 250],
    ['fig', 25, 250],
  ];

  test('keeps a platter without surplus unchanged', () => {
    const { platter, fruitsById } = buildInput([
      ['grape', 60, 10],
      ['kiwi', 40, 10],
    ]);

    expect(minimizeSurplus(platter, fruitsById)).toEqual({
      zones: platter.zones,
      droppedFruitIds: [],
      surplusWeightG: 0,
    });
  });

  test('moves shares to use up whole units', () => {
    const proposal = runMinimizer([
      ['grape', 58, 500],
      ['kiwi', 42, 500],
    ]);

    expect(getShares(proposal)).toEqual([50, 50]);
  });

  test('grows a share by at most 8 when the remaining surplus is exactly 25%', () => {
    const proposal = runMinimizer([
      ['melon', 20, 530],
      ['grape', 40, 10],
      ['kiwi', 40, 10],
    ]);

    expect(getShares(proposal)[0]).toBe(28);
  });

  test('grows a share by more than 8 when the remaining surplus exceeds 25%', () => {
    const proposal = runMinimizer([
      ['melon', 20, 531],
      ['grape', 40, 10],
      ['kiwi', 40, 10],
    ]);

    expect(getShares(proposal)).toEqual([36, 32, 32]);
  });

  test('drops a fruit and keeps the ids and order of the other zones', () => {
    expect(runMinimizer(rowsWithLargeMelon)).toEqual({
      zones: [
        { id: 'zone-0', fruitId: 'grape', sharePct: 50 },
        { id: 'zone-2', fruitId: 'kiwi', sharePct: 25 },
        { id: 'zone-3', fruitId: 'fig', sharePct: 25 },
      ],
      droppedFruitIds: ['melon'],
      surplusWeightG: 0,
    });
  });

  test('never drops a kept fruit', () => {
    expect(runMinimizer(rowsWithLargeMelon, ['melon']).droppedFruitIds).not.toContain('melon');
  });

  test('stops dropping once the surplus is 25% or less', () => {
    const proposal = runMinimizer([
      ['melon', 10, 2000],
      ['papaya', 10, 500],
      ['grape', 30, 10],
      ['kiwi', 25, 10],
      ['fig', 25, 10],
    ]);

    expect(proposal).toMatchObject({ droppedFruitIds: ['melon'], surplusWeightG: 200 });
  });

  test('drops at most 3 fruits', () => {
    const rows = Array.from({ length: 10 }, (_, index) => [`melon-${index}`, 10, 2000]);

    expect(runMinimizer(rows).droppedFruitIds).toHaveLength(3);
  });

  test('keeps at least 3 fruits', () => {
    const rows = Array.from({ length: 5 }, (_, index) => [`melon-${index}`, index === 0 ? 80 : 5, 2000]);

    expect(runMinimizer(rows).zones).toHaveLength(3);
  });

  test('drops no fruit when that leaves the surplus unchanged', () => {
    const rows = [
      ['melon', 20, 2000],
      ['grape', 25, 10],
      ['kiwi', 25, 10],
      ['fig', 25, 10],
      ['plum', 5, 10],
    ];

    expect(runMinimizer(rows, ['melon']).droppedFruitIds).toEqual([]);
  });

  test('never grows a garnish', () => {
    const proposal = runMinimizer([
      ['lime', 10, 150, 'garnish'],
      ['grape', 90, 10],
    ]);

    expect(getShares(proposal)).toEqual([10, 90]);
  });

  test('spreads the growth of a fruit over its zones', () => {
    const proposal = runMinimizer([
      ['grape', 22, 500],
      ['kiwi', 56, 10],
      ['grape', 22, 500],
    ]);

    expect(getShares(proposal)).toEqual([25, 50, 25]);
  });

  test('keeps each zone of a shrinking fruit at 5 or more', () => {
    const proposal = runMinimizer([
      ['grape', 5, 300],
      ['kiwi', 64, 10],
      ['grape', 31, 300],
    ]);

    expect(getShares(proposal)).toEqual([5, 70, 25]);
  });

  test('throws when the shares do not total 100', () => {
    expect(() => runMinimizer([['grape', 90, 500]])).toThrow('Invalid platter.zones: underAllocated');
  });
});

describe('findTrimProposal', () => {
  function findProposal(rows) {
    const { platter, fruitsById } = buildInput(rows);
    return findTrimProposal(platter, fruitsById);
  }

  test('returns a proposal that lowers the surplus by exactly 10% of the weight served', () => {
    const proposal = findProposal([
      ['grape', 52, 100],
      ['kiwi', 48, 100],
    ]);

    expect(getShares(proposal)).toEqual([50, 50]);
  });

  test('returns null when the surplus can fall by less than 10%', () => {
    expect(
      findProposal([
        ['grape', 52, 99],
        ['kiwi', 48, 600],
      ]),
    ).toBeNull();
  });

  test('returns null when the surplus is itself under 10%', () => {
    expect(
      findProposal([
        ['grape', 52, 50],
        ['kiwi', 48, 50],
      ]),
    ).toBeNull();
  });

  test.each([
    [
      'shares that total 90',
      [
        ['grape', 52, 500],
        ['kiwi', 38, 500],
      ],
    ],
    [
      'an empty zone',
      [
        ['grape', 52, 500],
        [null, 48, 500],
      ],
    ],
  ])('returns null for a draft with %s', (_description, rows) => {
    expect(findProposal(rows)).toBeNull();
  });
});
