import { parsePhone } from '#core/phones.js';
import { readBy, withServices } from '../cli/index.js';
import { listStaff, moveAccount, setRole } from './operator.js';

const readPhone = readBy(parsePhone);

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

async function move({ db }, oldPhone, newPhone) {
  const wallets = await moveAccount(db, oldPhone, newPhone);
  console.log(
    `The account is now on ${newPhone}, and every device is signed out.`,
  );
  if (wallets.length > 0)
    console.log('Check with its owner that these wallets are still theirs:');
  for (const { network, phone, accountName, createdAt } of wallets)
    console.log(`  ${network}  ${phone}  ${accountName}  added ${createdAt}`);
}

const addAccountCommands = program =>
  program
    .command('account')
    .description('help someone who has lost their SIM')
    .command('move')
    .description('give an account a new number, and sign every device out')
    .argument('<old>', 'the number that it has', readPhone)
    .argument('<new>', 'the number to give it', readPhone)
    .action(withServices([], move));

export const commands = [addStaffCommands, addAccountCommands];
