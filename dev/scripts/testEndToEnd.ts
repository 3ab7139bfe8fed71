import { runBrowserProject } from './browserProject';
import { runScript } from './runScript';

runScript((cliArguments) => runBrowserProject('e2e', cliArguments));
