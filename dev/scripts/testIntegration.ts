import { runWithEmulators } from './emulators';

const jestArguments = process.argv.slice(2).map((argument) => JSON.stringify(argument));
const command = ['jest --config jest.integration.config.js', ...jestArguments].join(' ');

void runWithEmulators(command).then((exitCode) => {
  process.exitCode = exitCode;
});
