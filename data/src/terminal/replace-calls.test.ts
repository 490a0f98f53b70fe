import { expect, test } from 'vitest';
import { aProject } from '../test/project';

const CALLS = `terminal,train_no,name,origin_code,origin,destination_code,destination,arrives,arrival_days,departs,departure_days,usual_platform
SC,07001,SC QLNX SF SPL,SC,SECUNDERABAD JN,QLNX,KOLLAM RD JN.,,,18:05,0000010,6A
SC,11019,KONARK EXPRESS,CSMT,MUMBAI,BBSN,BHUBANESWAR,03:10,1111111,03:20,1111111,3
`;

const replace = (project, text) =>
  project.run({ terminalCalls: project.file('calls.csv', text) });

test('new terminal calls say which are added, gone and retimed', () => {
  const project = aProject();
  replace(project, CALLS.replace('07001', '07003'));

  const printed = replace(project, CALLS.replace('03:20', '03:25'));

  expect(printed.slice(-5, -1)).toEqual([
    'Terminal calls: 2, were 2.',
    'Added (1): 07001 at SC',
    'Gone (1): 07003 at SC',
    'Retimed (1): 11019 at SC',
  ]);
  expect(project.asset('terminal-calls.json')).toMatchObject([
    { arrival: null, departure: { time: '18:05', daysMask: 0b010_0000 } },
    { trainName: { hi: 'कोणार्क एक्सप्रेस' }, departure: { time: '03:25' } },
  ]);
});

test('a new train has its shorthand spelled out until it is given a name', () => {
  const name = 'Secunderabad–Kollam Road Superfast Special';

  expect(replace(aProject(), CALLS)).toContain(
    `express-names.csv lacks 07001, so it shows as "${name}".`,
  );
});

test('calls saved from a spreadsheet are kept as a clean table', () => {
  const project = aProject();

  replace(project, CALLS.replace(/,0*/g, ';').replaceAll('\n', '\r\n'));

  expect(project.table('terminal-calls.csv')).toBe(CALLS);
});

test.each([
  ['SC,11019', 'BMT,11019', 'terminal "BMT" is not one of SC, HYB, KCG'],
  ['11019', '07001', '07001 at SC is already on line 2'],
  ['03:10', '24:10', 'arrives "24:10" is not before 24:00'],
  ['1111111', '111111', 'arrival_days "111111" is not seven 1s and 0s'],
  ['1111111', '', 'give both arrives and arrival_days, or neither'],
  [',03:20,1111111,3', '', 'departs is empty, but destination_code is not SC'],
  ['1111111,3', '1111111,n/a', 'usual_platform "n/a" is not a platform'],
])('calls with %j turned to %j change nothing', (from, to, cause) => {
  const project = aProject();
  const before = project.contents();

  expect(() => replace(project, CALLS.replace(from, to))).toThrow(
    `calls.csv, line 3: ${cause}`,
  );
  expect(project.contents()).toEqual(before);
});
