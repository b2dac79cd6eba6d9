export const FLAG_DESCRIPTIONS: Record<string, string> = {};
