import type { Command } from 'commander';
import type { Ops } from '../../../core';
import { formatBoard } from './board-table';
import { addSpecialCommands } from './special-commands';
import { addUpdateCommands } from './update-commands';

const EXAMPLES = `
Examples:
  ops terminal board sc
  ops terminal expected sc 12760 --arrival 18:45
  ops terminal expected hyb 12760 --date yesterday --departure "today 19:00"
  ops terminal platform sc 12760 7
  ops terminal arrived sc 12760
  ops terminal departed sc 12760 18:52
  ops terminal cancel kcg 12785 --date tomorrow
  ops terminal undo kcg 12785 cancel --date tomorrow
  ops terminal add sc 07001 --date friday --departure 21:30 \\
    --name "Sankranti Special" "సంక్రాంతి స్పెషల్" --from Secunderabad --to Kakinada
  ops terminal remove sc 07001 --date friday`;

export function addTerminalCommands(program: Command, ops: Ops): void {
  const terminal = program
    .command('terminal')
    .description('keep the boards of express trains at SC, HYB and KCG')
    .addHelpText('afterAll', EXAMPLES);

  terminal
    .command('board')
    .description("print a terminal's board")
    .argument('<terminal>', 'SC, HYB or KCG')
    .action(async (code: string) => {
      const path = `/terminal/board?code=${encodeURIComponent(code)}`;
      ops.print(formatBoard(await ops.call('GET', path), await ops.now()));
    });

  addUpdateCommands(terminal, ops);
  addSpecialCommands(terminal, ops);
}
