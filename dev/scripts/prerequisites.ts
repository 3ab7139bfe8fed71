import which from 'which';

const INSTRUCTIONS_BY_COMMAND = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools',
  java: 'Install a JDK, which the Firestore emulator needs.',
};

export function assertEmulatorPrerequisites(): void {
  const messages = Object.entries(INSTRUCTIONS_BY_COMMAND)
    .filter(([command]) => !which.sync(command, { nothrow: true }))
    .map(([command, instruction]) => `"${command}" is not on PATH. ${instruction}`);
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
