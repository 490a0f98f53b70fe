const MOBILE = 'apps/mobile/src';
const SERVER = 'apps/server/src';

// A feature may use only those listed before it, so no cycle can form.
const FEATURES = {
  [MOBILE]: [
    'preferences',
    'stations',
    'station-picker',
    'trains',
    'journeys',
    'fares',
    'saved-routes',
    'about',
    'articles',
    'express-timetable',
    'live-status',
    'map',
    'nearest-station',
    'routes',
    'terminal',
    'timetable',
    'settings',
    'home',
    'shell',
  ],
  [SERVER]: [
    'keys',
    'prediction',
    'commuter',
    'trackers',
    'realtime-feed',
    'terminal',
    'articles',
    'status',
  ],
};

function zonesOf([root, features]) {
  const layer = (name) => `${root}/features/*/${name}/**`;
  return [
    {
      target: `${root}/core`,
      from: `${root}/features`,
      message: 'core imports no feature.',
    },
    {
      target: layer('domain'),
      from: [layer('data'), layer('presentation')],
      message: 'domain imports neither data nor presentation.',
    },
    {
      target: layer('data'),
      from: layer('presentation'),
      message: 'data does not import presentation.',
    },
    ...features.map((feature, place) => ({
      target: `${root}/features/${feature}`,
      from: `${root}/features`,
      except: [
        feature,
        ...features
          .slice(0, place)
          .flatMap((earlier) => [
            `${earlier}/index.ts`,
            `${earlier}/domain/index.ts`,
          ]),
      ],
      message: 'Use only an earlier feature, and only through its index.ts.',
    })),
  ];
}

/** The rules of docs/architecture.md about who may import whom. */
export const boundaries = [
  {
    files: ['{apps,packages,data}/**/*.{ts,tsx}'],
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile' } },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: '.', from: 'dev', message: 'Releases hold no dev code.' },
            { target: ['packages', 'data'], from: 'apps' },
            {
              target: 'apps',
              from: 'packages/railway/src/bundled/usual-platforms.ts',
              message: 'A platform is never guessed.',
            },
            { target: MOBILE, from: SERVER },
            { target: SERVER, from: MOBILE },
            ...Object.entries(FEATURES).flatMap(zonesOf),
          ],
        },
      ],
    },
  },
  {
    files: ['apps/*/src/features/*/domain/**', 'packages/railway/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?(react|expo|fastify)|zustand|kysely|pg$|node:)',
              message: 'Domain code is plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
];
