export const consoleFolder: string;
export function buildConsole(): Promise<void>;
