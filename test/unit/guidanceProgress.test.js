import fc from 'fast-check';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import {
  advanceProgress,
  createInitialProgress,
} from '../../src/Domain/guidanceProgress';
import { getDuePrompt, roundDistance } from '../../src/Domain/guidancePrompts';
import { createTrack } from '../../src/Domain/routeTrack';
import { buildRoute, getPositionAt } from '../helpers/routeBuilders';

// 1 km north, then 500 m east.
const TRACK = createTrack(
  buildRoute([
    [0, 0],
    [0, 1000],
    [500, 1000],
  ]),
);

const listNorthOffsets = (startM, endM, stepM = 20) =>
  range(startM, endM + stepM, stepM).map(northM => [0, northM]);

/** Returns the progress after each fix. */
function followOffsets(offsetsM, { track = TRACK, accuracyM = 8 } = {}) {
  const destination = track.points.at(-1);
  let progress = createInitialProgress(track);
  return offsetsM.map(offsetM => {
    const fix = { ...getPositionAt(offsetM), accuracyM, headingDeg: null };
    progress = advanceProgress(progress, { track, destination, fix });
    return progress;
  });
}

const getFinalProgress = (...args) => followOffsets(...args).at(-1);

describe('progress', () => {
  test('gives the distance to the next turn and what remains of the route', () => {
    expect(getFinalProgress([[0, 820]])).toMatchObject({
      maneuverIndex: 1,
      maneuverDistanceM: expect.closeTo(180, -1),
      remainingM: expect.closeTo(680, -1),
      remainingS: expect.closeTo(68, 0),
    });
  });

  test('moves to the next manoeuvre once the turn is behind', () => {
    expect(
      getFinalProgress([
        [0, 980],
        [20, 1000],
      ]).maneuverIndex,
    ).toBe(2);
  });

  test('resumes further on after a tunnel', () => {
    expect(
      getFinalProgress([
        [0, 20],
        [300, 1000],
      ]).offsetM,
    ).toBeCloseTo(1300, -1);
  });

  test('follows each pass of a street that the route takes both ways', () => {
    const track = createTrack(
      buildRoute([
        [0, 0],
        [0, 400],
        [0, 100],
        [300, 100],
      ]),
    );
    const offsetsM = [
      ...listNorthOffsets(0, 400),
      ...listNorthOffsets(380, 200, -20),
    ];

    expect(
      followOffsets(offsetsM, { track }).map(({ offsetM }) => offsetM),
    ).toEqual(range(0, 620, 20).map(offsetM => expect.closeTo(offsetM, -1)));
  });

  test('arrives at once on a route between two missions at one address', () => {
    const track = createTrack(
      buildRoute([
        [0, 0],
        [0, 0],
      ]),
    );

    expect(getFinalProgress([[5, 5]], { track })).toMatchObject({
      hasArrived: true,
      remainingS: 0,
    });
  });

  test('does not arrive on one inaccurate fix where a detour passes the destination', () => {
    const track = createTrack(
      buildRoute([
        [0, 0],
        [0, 1000],
        [100, 1000],
        [100, 200],
      ]),
    );

    expect(
      getFinalProgress(
        [
          [0, 180],
          [45, 200],
        ],
        { track },
      ).hasArrived,
    ).toBe(false);
  });

  test('counts parking off the road beside the destination as an arrival', () => {
    expect(
      getFinalProgress([
        [440, 1000],
        [470, 1060],
      ]).hasArrived,
    ).toBe(true);
  });
});

describe('departure from the route', () => {
  test('is never caused by noise within the reported accuracy', () => {
    const noisesM = fc.array(fc.integer({ min: -50, max: 50 }), {
      minLength: 40,
      maxLength: 40,
    });
    fc.assert(
      fc.property(noisesM, eastOffsetsM => {
        const offsetsM = eastOffsetsM.map((eastM, index) => [
          eastM,
          index * 20,
        ]);
        expect(followOffsets(offsetsM, { accuracyM: 50 })).not.toContainEqual(
          expect.objectContaining({ isOffRoute: true }),
        );
      }),
    );
  });

  test('needs four consecutive fixes away from the route', () => {
    const offsetsM = [
      [0, 300],
      [50, 300],
      [65, 300],
      [80, 300],
      [95, 300],
    ];

    expect(
      followOffsets(offsetsM).findIndex(({ isOffRoute }) => isOffRoute),
    ).toBe(4);
  });

  test('includes driving back along the route', () => {
    expect(getFinalProgress(listNorthOffsets(500, 340, -20)).isOffRoute).toBe(
      true,
    );
  });

  test('ends when the vehicle drives the right way again', () => {
    const offsetsM = [...listNorthOffsets(500, 200, -20), [0, 220]];

    expect(getFinalProgress(offsetsM).isOffRoute).toBe(false);
  });
});

describe('prompts', () => {
  test('give the departure, then an alert and an instruction for each manoeuvre', () => {
    const offsetsM = [
      ...listNorthOffsets(0, 1000),
      ...range(20, 520, 20).map(eastM => [eastM, 1000]),
    ];
    const prompts = followOffsets(offsetsM).map(progress =>
      getDuePrompt(TRACK, progress),
    );

    expect(uniq(prompts.filter(Boolean).map(({ text }) => text))).toEqual([
      'Instruction 0.',
      'Alert 1.',
      'Instruction 1.',
      'Alert 2.',
      'Instruction 2.',
    ]);
  });

  test.each([
    [50, undefined],
    [15, 'Instruction 1.'],
  ])(
    'give a roundabout exit only after the earlier exits: %d m before it',
    (distanceM, expectedText) => {
      const maneuvers = TRACK.maneuvers.with(1, {
        ...TRACK.maneuvers[1],
        type: 'roundaboutExit',
        spokenAlert: null,
      });
      const progress = getFinalProgress([[0, 1000 - distanceM]]);

      expect(getDuePrompt({ maneuvers }, progress)?.text).toBe(expectedText);
    },
  );

  test('name no turn while the vehicle is away from the route', () => {
    expect(
      getDuePrompt(
        TRACK,
        getFinalProgress([
          [0, 960],
          [-80, 900],
        ]),
      ),
    ).toBeNull();
  });

  test.each([
    [184, 180, 'metres'],
    [430, 450, 'metres'],
    [990, 1, 'kilometres'],
    [2440, 2.4, 'kilometres'],
    [123_456, 123, 'kilometres'],
  ])('round %d m to %d %s', (distanceM, value, unit) => {
    expect(roundDistance(distanceM)).toEqual({ value, unit });
  });
});
