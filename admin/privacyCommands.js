export function registerPrivacyCommands() {}
