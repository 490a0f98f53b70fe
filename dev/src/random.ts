import { hash } from 'node:crypto';

/** Draws that depend on nothing but their seed and their order. */
export interface Random {
  between: (least: number, most: number) => number;
  chance: (probability: number) => boolean;
  /** Mostly small and now and then large, as delays are. */
  exponential: (mean: number) => number;
  /** Around zero, as a measurement's error is. */
  normal: (deviation: number) => number;
}

export function seededRandom(...seed: (string | number)[]): Random {
  const prefix = seed.join('/');
  let count = 0;
  // Never 0, so that it has a logarithm.
  const unit = (): number =>
    (hash('sha256', `${prefix}#${count++}`, 'buffer').readUInt32BE() + 0.5) /
    2 ** 32;

  return {
    between: (least, most) => least + unit() * (most - least),
    chance: (probability) => unit() < probability,
    exponential: (mean) => -mean * Math.log(unit()),
    normal: (deviation) =>
      deviation *
      Math.sqrt(-2 * Math.log(unit())) *
      Math.cos(2 * Math.PI * unit()),
  };
}
