import { InvalidArgumentError } from 'commander';
import { describeProblem } from '#core/problems.js';

/** Reads a command's argument or option by one of core's rules. */
export const readBy = rule => input => {
  const { value, problem } = rule(input);
  if (problem) throw new InvalidArgumentError(describeProblem(problem, 'en'));
  return value;
};
