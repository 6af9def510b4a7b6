import { InvalidArgumentError } from 'commander';
import { parsePhone } from '#core/phones.js';
import { describeProblem } from '#core/problems.js';
import { withServices } from '../cli/index.js';
import { listStaff, setRole } from './operator.js';

function readPhone(input) {
  const { value, problem } = parsePhone(input);
  if (problem) throw new InvalidArgumentError(describeProblem(problem, 'en'));
  return value;
}

const changeRole = (role, outcome) =>
  withServices([], async ({ db }, phone) => {
    await setRole(db, phone, role);
    console.log(`${phone} ${outcome}`);
  });

async function printStaff({ db }) {
  const members = await listStaff(db);
  if (members.length === 0) console.error('Nobody is staff yet.');
  for (const { phone, displayName } of members)
    console.log(`${phone}  ${displayName ?? '(no name yet)'}`);
}

function addStaffCommands(program) {
  const staff = program
    .command('staff')
    .description('choose who reviews campaigns and withdrawals');
  staff
    .command('grant')
    .description('make an account staff')
    .argument('<phone>', 'a number that has signed in', readPhone)
    .action(changeRole('staff', 'is staff.'));
  staff
    .command('revoke')
    .description('take the staff role away, at once')
    .argument('<phone>', "the staff member's number", readPhone)
    .action(changeRole('user', 'is not staff.'));
  staff
    .command('list')
    .description('list the staff')
    .action(withServices([], printStaff));
}

export const commands = [addStaffCommands];
